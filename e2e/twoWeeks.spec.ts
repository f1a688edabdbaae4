import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/AppDriver';

/** `dayAndTime` is `DDTHH:mm` in March 2027, which starts on a Monday. */
function toMarchTimestamp(dayAndTime) {
  return Date.parse(`2027-03-${dayAndTime}+09:00`);
}

/** Starts today's session, and finishes it after a relaunch. */
async function runSession(app, { from, to, correctedMinutes = undefined }) {
  await app.relaunch(toMarchTimestamp(from));
  await app.page.getByRole('button', { name: /^Start/ }).click();
  await app.relaunch(toMarchTimestamp(to));
  await app.pressRow('session-row', 0);
  await app.pressButton('Finish');
  if (correctedMinutes) await app.fillField('Minutes studied', correctedMinutes);
  await app.chooseOption('Great');
  await app.page.getByText('Share', { exact: true }).click();
  await expect(app.page.getByTestId('shared-text')).toContainText('Completed / 😄');
}

test('two weeks of use give the same statistics on a new phone', async ({ page, browser }) => {
  test.slow();
  const app = new AppDriver(page);

  await test.step('create a misspelled Mon, Wed, Fri template', async () => {
    await app.launch({ now: toMarchTimestamp('01T18:00') });
    await app.pressButton('Add to schedule');
    await app.fillField('Subject', 'Mtah');
    await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await app.pressButton('Save');
  });
  await test.step('study on Monday, miss Wednesday, study past midnight on Friday', async () => {
    await runSession(app, { from: '01T19:00', to: '01T19:24' });
    await runSession(app, { from: '05T23:40', to: '06T00:20' });
  });
  await test.step('correct the subject and skip the second Wednesday', async () => {
    await app.relaunch(toMarchTimestamp('08T08:00'));
    await app.openTab('Schedule');
    await app.pressRow('template-row', 0);
    await app.fillField('Subject', 'Math');
    await app.pressButton('Save');
    await app.openDate('2027-03-10');
    await app.pressRow('day-session-row', 0);
    await app.pressButton('Skip');
  });
  await test.step('leave a timer on overnight, then study on Friday', async () => {
    await runSession(app, { from: '08T21:00', to: '09T07:30', correctedMinutes: '30' });
    await runSession(app, { from: '12T19:00', to: '12T19:30' });
  });

  const now = toMarchTimestamp('14T12:00');
  const newApp = new AppDriver(await (await browser.newContext()).newPage());
  await test.step('move to a new phone', async () => {
    await app.relaunch(now);
    await app.openSettings();
    const download = page.waitForEvent('download');
    await app.pressButton('Export backup');
    await newApp.launch({ now });
    await newApp.openSettings();
    await newApp.pickBackup(await readFile(await (await download).path()));
    await newApp.pressButton('Replace my diary');
    await newApp.pressButton('Back');
  });

  for (const label of [
    'Current streak, 3 days',
    'Average score, 97',
    'Total time, 124 min',
    'Completed, 4',
    'Total sessions, 5',
  ]) {
    await expect(newApp.page.getByLabel(label)).toBeVisible();
  }
});
