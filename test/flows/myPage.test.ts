import { screen } from '@testing-library/react-native';
import { LAST_MONDAY, TODAY } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import { chooseOption, openSettings, openTab, pressButton } from '../support/userActions';

test('total time adds seconds before converting to minutes', async () => {
  const result = { actualSec: 90 };
  await renderApp({
    driver: new StateDriver()
      .saveTemplate()
      .recordSession(LAST_MONDAY, result)
      .recordSession(TODAY, result),
  });
  await openTab('MyPage');
  expect(screen.getByLabelText('Total time, 3 min')).toBeOnTheScreen();
});

test('a tapped bar shows its date and score', async () => {
  await renderApp({ driver: new StateDriver().saveTemplate().recordSession(LAST_MONDAY) });
  await openTab('MyPage');
  await pressButton('Monday, March 22, score 86');
  expect(screen.getByText('Mon, Mar 22 · score 86')).toBeOnTheScreen();
});

test('the chart range persists across a restart', async () => {
  const services = await renderApp();
  await openTab('MyPage');
  await chooseOption('28 days');
  await relaunchApp(services);
  await openTab('MyPage');
  expect(screen.getAllByTestId('trend-bar')).toHaveLength(28);
});

test('the first day of the week applies to the calendar', async () => {
  await renderApp();
  await openSettings();
  await chooseOption('Mon');
  await pressButton('Back');
  await openTab('Calendar');
  expect(screen.getByTestId('weekday-header')).toHaveTextContent('MonTueWedThuFriSatSun');
});
