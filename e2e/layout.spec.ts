import { expect, test } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { openScreenState, VARIANTS } from './support/variants';

/** Runs in the page. Returns a description of each clipped text and each undersized control. */
function listLayoutFaults() {
  const MIN_CONTROL_HEIGHT = 44;
  const faults = [];
  const queryVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());

  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  for (const text of queryVisible('[dir="auto"]:not(input)')) {
    const { left, right } = text.getBoundingClientRect();
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(text);
    const isClipped =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
    if (isOffScreen || isClipped) faults.push(`Clipped text: ${text.textContent}`);
  }
  for (const control of queryVisible(
    'button, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  )) {
    if (control.offsetHeight < MIN_CONTROL_HEIGHT) {
      faults.push(`Small control: label=${control.ariaLabel}, height=${control.offsetHeight}`);
    }
  }
  return faults;
}

for (const variant of VARIANTS.filter(
  ({ hasLongestText, fontScale }) => hasLongestText || fontScale,
)) {
  test.describe(variant.name, () => {
    test.use(variant.context);

    for (const screenState of SCREEN_STATES) {
      test(`${screenState.name} has no layout fault`, async ({ page }) => {
        await openScreenState(page, screenState, variant);
        await expect.poll(() => page.evaluate(listLayoutFaults)).toEqual([]);
      });
    }
  });
}
