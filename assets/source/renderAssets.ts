import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../../dev/findChromium';
import { buildSvg, drawBackground, drawMonochromeStamp, drawStamp } from './artwork';

interface ImageSpec {
  name: string;
  sizePx: number;
  stampRatio: number;
  layers: string[];
  /** Omits the alpha channel, which the App Store rejects in an icon. */
  isOpaque?: boolean;
}

/** An adaptive layer is 108 dp wide. Launchers show 72 dp, and the safe zone is a 66 dp circle. */
const ADAPTIVE_LAYER = { sizePx: 1024, stampRatio: 57 / 108 };

const IMAGES: ImageSpec[] = [
  {
    name: 'icon',
    sizePx: 1024,
    stampRatio: 0.79,
    layers: [drawBackground(), drawStamp()],
    isOpaque: true,
  },
  { name: 'adaptive-background', ...ADAPTIVE_LAYER, layers: [drawBackground()], isOpaque: true },
  { name: 'adaptive-foreground', ...ADAPTIVE_LAYER, layers: [drawStamp()] },
  {
    name: 'adaptive-monochrome',
    ...ADAPTIVE_LAYER,
    layers: [drawMonochromeStamp({ hasRing: true })],
  },
  {
    name: 'notification-icon',
    sizePx: 96,
    stampRatio: 22 / 24,
    layers: [drawMonochromeStamp({ hasRing: false })],
  },
  { name: 'splash', sizePx: 1024, stampRatio: 0.9, layers: [drawStamp()] },
];

/** Returns 0.5 s of silence as a 16-bit mono PCM WAV file. */
function createSilentWav(): Buffer {
  const sampleRate = 8000;
  const bytesPerSample = 2;
  const headerBytes = 44;
  const dataBytes = (sampleRate * bytesPerSample) / 2;
  const wav = Buffer.alloc(headerBytes + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * bytesPerSample, 28);
  wav.writeUInt16LE(bytesPerSample, 32);
  wav.writeUInt16LE(bytesPerSample * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  return wav;
}

/** Output paths are relative to the repository root. */
async function renderAssets(): Promise<void> {
  await writeFile('assets/sounds/silence.wav', createSilentWav());

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { name, sizePx, stampRatio, layers, isOpaque } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.goto(`data:image/svg+xml,${encodeURIComponent(buildSvg(layers, stampRatio))}`);
      await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
