import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

// Fixtures are built in Node and read in the browser, so both must use one zone.
process.env.TZ = 'Asia/Seoul';

const PORT = Number(process.env.PREVIEW_PORT ?? 8191);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    locale: 'en-US',
    timezoneId: process.env.TZ,
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    url: `http://127.0.0.1:${PORT}`,
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
});
