import { expect, test } from '@playwright/test';
import { AppDriver } from './support/AppDriver';

test('the launch requests nothing but the files of the app', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await new AppDriver(page).launch();
  expect([...origins]).toEqual([baseURL]);
});

test('recording, sharing and browsing make no request', async ({ page, context }) => {
  const app = new AppDriver(page);
  await app.launch({ query: '?fixture=demo' });
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  for (const tabName of ['Stamps', 'Calendar', 'Schedule', 'MyPage', 'Today'])
    await app.openTab(tabName);
  await app.pressRow('session-row', 2);
  await app.pressButton('Finish');
  await app.chooseOption('Great');
  await app.pressButton('Share Korean (Reading)');

  await expect(page.getByTestId('shared-text')).toHaveText(
    '✅ Korean (Reading) Completed / 😄 62%',
  );
  expect(requestedUrls).toEqual([]);
});
