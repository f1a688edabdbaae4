import type { Page } from '@playwright/test';
import { createDemoFixture } from '../../dev/fixtures/createDemoFixture';
import type { PersistedState } from '../../src/types/state';
import { AppDriver, NOW } from './AppDriver';

export interface ScreenState {
  name: string;
  /** Derives the stored state from the demo fixture. Defaults to the fixture itself. */
  buildState?: (demo: PersistedState) => PersistedState;
  query?: string;
  now?: number;
  navigate?: (app: AppDriver, demo: PersistedState) => Promise<unknown>;
}

/** The viewport heights exclude the status bar and the home indicator. */
export const VARIANTS = [
  {
    name: 'light-en-390',
    language: 'en',
    context: { colorScheme: 'light', locale: 'en-US', viewport: { width: 390, height: 764 } },
  },
  {
    name: 'dark-ko-320',
    language: 'ko',
    hasLongestText: true,
    context: { colorScheme: 'dark', locale: 'ko-KR', viewport: { width: 320, height: 620 } },
  },
  {
    name: 'large-text-360',
    language: 'en',
    fontScale: 2,
    context: { colorScheme: 'light', locale: 'en-US', viewport: { width: 360, height: 720 } },
  },
];

/** Imitates the system font size, which react-native-web ignores, within each text's own limit. */
function applyFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function findMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return scale;
    }

    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span')];
    const scaledStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, findMaxScale(element));
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: `${parseFloat(lineHeight) * factor}px`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
  }, fontScale);
}

export async function openScreenState(page: Page, screenState: ScreenState, variant) {
  const { language, hasLongestText, fontScale } = variant;
  const { buildState, query, now, navigate } = screenState;
  const demo = createDemoFixture({ now: NOW, language, hasLongestText });
  const app = new AppDriver(page, language);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ state: buildState?.(demo) ?? demo, query, now });
  await navigate?.(app, demo);
  if (fontScale) await applyFontScale(page, fontScale);
}
