import { test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { openScreenState, VARIANTS } from './support/variants';

const PRESS_FEEDBACK_MS = 300;

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ ...variant.context, deviceScaleFactor: 2 });

    for (const screenState of SCREEN_STATES) {
      test(screenState.name, async ({ page }) => {
        await openScreenState(page, screenState, variant);
        await page.waitForTimeout(PRESS_FEEDBACK_MS);
        await page.screenshot({ path: `screenshots/${variant.name}/${screenState.name}.png` });
      });
    }
  });
}
