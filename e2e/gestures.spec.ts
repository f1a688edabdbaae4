import { expect, test } from '@playwright/test';
import { buildTenSessionsPerDay } from './states/builders';
import { AppDriver, TODAY } from './support/AppDriver';

const LISTS = [
  { name: 'Today', testId: 'session-row', openList: (app) => app.openTab('Today') },
  { name: 'the Day sheet', testId: 'day-session-row', openList: (app) => app.openDate(TODAY) },
  { name: 'Schedule', testId: 'template-row', openList: (app) => app.openTab('Schedule') },
];

let app;
test.beforeEach(async ({ page }) => {
  app = new AppDriver(page);
  await app.launch({ query: '?fixture=demo' });
});

for (const { name, testId, openList } of LISTS) {
  test(`a row dragged to the top of ${name} is first after a reload`, async ({ page }) => {
    const rows = page.getByTestId(testId);
    await openList(app);
    await app.startDrag(rows.nth(1), rows.first());
    await page.mouse.up();
    await expect(rows.first()).toContainText('English');

    await app.relaunch();
    await openList(app);
    await expect(rows).toContainText(['English', 'Math', 'Korean', 'Science', 'History']);
  });
}

test('swiping the self-assessment down saves the session unrated', async ({ page }) => {
  await app.pressRow('session-row', 2);
  await app.pressButton('Finish');
  await page.getByText('How did it go?').hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();
  await expect(app.getButton('Rate')).toBeVisible();
});

test('a long press after a swipe leaves the list usable', async ({ page }) => {
  const row = page.getByTestId('session-row').nth(3);
  await page.getByText('2 of 5 done').hover();
  await page.mouse.down();
  await page.mouse.move(195, 260, { steps: 10 });
  await page.mouse.up();
  await row.click({ delay: 1000 });

  await row.click();
  await expect(page.getByRole('heading', { name: 'Science' })).toBeVisible();
});

test('two opposite drags in a scrolled list restore its order', async ({ page }) => {
  await app.launch({ state: buildTenSessionsPerDay() });
  const rows = page.getByTestId('session-row');
  await rows.nth(9).scrollIntoViewIfNeeded();
  const initialTexts = await rows.allTextContents();

  await app.startDrag(rows.nth(6), rows.nth(5));
  await page.mouse.up();
  await expect(rows.nth(5)).toHaveText(initialTexts[6]);
  await app.startDrag(rows.nth(5), rows.nth(6));
  await page.mouse.up();
  await expect(rows).toHaveText(initialTexts);
});
