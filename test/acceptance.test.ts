import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { addDays, listDates, listMonthDates, toTimestamp } from '../src/utils/dates';
import {
  buildEnglishTemplate,
  LAST_MONDAY,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
  TODAY,
  YESTERDAY,
} from './support/builders';
import { relaunchApp, renderApp } from './support/renderApp';
import { StateDriver } from './support/StateDriver';
import {
  chooseOption,
  fillField,
  getButton,
  getTopLayer,
  listRowNames,
  listSharedTexts,
  moveRow,
  openDate,
  openSettings,
  openTab,
  pressButton,
  pressMathAction,
  runMathSession,
  saveRating,
  toggleSwitch,
  toggleWeekday,
} from './support/userActions';

async function checkTemplateCreation(monday, tuesday) {
  await renderApp();
  await pressButton('Add to schedule');
  await fillField('Subject', 'Math');
  await fillField('Label (optional)', 'Lecture 1');
  await fillField('Target time', '30');
  await toggleWeekday('Monday');
  await pressButton('Save');

  await openDate(monday);
  expect(getTopLayer().getByText('Lecture 1')).toBeOnTheScreen();
  await pressButton('Close');
  await openDate(tuesday);
  expect(getTopLayer().getByText('No sessions on this day')).toBeOnTheScreen();
}

async function checkFullTimeScore() {
  await renderApp({ driver: new StateDriver().saveTemplate() });
  await runMathSession(30);
  await chooseOption('Okay');
  expect(screen.getByTestId('stamp-preview')).toHaveTextContent('😐85');

  await pressButton('Save');
  await openTab('Stamps');
  expect(getButton(/^Math/)).toHaveTextContent('😐85Math');
}

async function checkShortTimeScore() {
  await renderApp({ driver: new StateDriver().saveTemplate() });
  await openDate(TODAY);
  await pressMathAction('Record');
  await fillField('Minutes studied', '24');
  await saveRating('Great');
  expect(within(getButton(/^Math/)).getByText('86')).toBeOnTheScreen();
}

async function checkCalendarCell() {
  const driver = new StateDriver().saveTemplate().recordSession(TODAY);
  await renderApp({
    driver: driver.recordSession('2027-03-17', { actualSec: 900, emoticon: 'tired' }),
  });
  await openTab('Calendar');
  const fullCell = within(getButton(/March 24, score 86/)).getByTestId(/^day-cell/);
  const partialCell = within(getButton(/March 17, score 35/)).getByTestId(/^day-cell/);
  expect(fullCell).toHaveStyle({ backgroundColor: 'rgba(47, 200, 122, 1)' });
  expect(partialCell).toHaveStyle({ backgroundColor: 'rgba(47, 200, 122, 0.4)' });
}

async function checkReorder() {
  const services = await renderApp({
    driver: new StateDriver().saveTemplate().saveTemplate(buildEnglishTemplate()),
  });
  await moveRow(getButton(/^English/), 'moveUp');
  await relaunchApp(services);
  expect(listRowNames('session-row')).toEqual(['English (Vocabulary)', 'Math (Lecture 1)']);
}

async function checkInlineSkip() {
  await renderApp({ driver: new StateDriver().saveTemplate() });
  await openDate(TODAY);
  await pressMathAction('Skip');
  expect(listRowNames('day-session-row')).toEqual([]);

  await pressButton('Close');
  await openDate(NEXT_WEDNESDAY);
  expect(listRowNames('day-session-row')).toEqual(['Math (Lecture 1)']);
}

async function checkShareText() {
  const services = await renderApp({
    driver: new StateDriver().saveTemplate().recordSession(TODAY),
  });
  await pressButton('Share Math (Lecture 1)');
  expect(listSharedTexts(services)).toEqual(['✅ Math (Lecture 1) Completed / 😄 86%']);
}

const CHECKS_2_TO_8 = [
  [
    '2. a template is listed on a past Monday, not on Tuesday',
    () => checkTemplateCreation(LAST_MONDAY, YESTERDAY),
  ],
  [
    '2. a template is listed on a future Monday, not on Tuesday',
    () => checkTemplateCreation(NEXT_MONDAY, '2027-03-30'),
  ],
  ['3. 30 of 30 timed minutes rated neutral earn a stamp of 85', checkFullTimeScore],
  ['4. 24 of 30 recorded minutes rated happy score 86', checkShortTimeScore],
  ['5. a Wednesday is green at 100% for 86 and at 40% for 35', checkCalendarCell],
  ['6. a new order on Today persists across a restart', checkReorder],
  ['7. a skip affects one date only', checkInlineSkip],
  ['8. sharing a done session sends its exact text', checkShareText],
];

test('1. a fresh install has an empty Today and no filled calendar cell', async () => {
  await renderApp();
  expect(screen.getByText('No sessions today')).toBeOnTheScreen();
  await openTab('Calendar');
  for (const date of listMonthDates('2027-03')) {
    expect(
      StyleSheet.flatten(screen.getByTestId(`day-cell-${date}`).props.style).backgroundColor,
    ).toMatch(/, 0\)$/);
  }
});

test.each(CHECKS_2_TO_8)('%s', (_name, runCheck) => runCheck());

test('9. a denied permission reverts the switch and shows the note', async () => {
  const services = await renderApp();
  services.alertScheduler.promptResult = 'denied';
  await openSettings();
  await toggleSwitch('Session start');
  expect(screen.getByRole('switch', { name: 'Session start' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are off for this app/);
});

test('10. no alert fires after the master switch is turned off', async () => {
  const { alertScheduler } = await renderApp({
    driver: new StateDriver().saveTemplate({ startTime: '19:00' }),
  });
  await openSettings();
  await toggleSwitch('All alerts');
  expect(alertScheduler.alerts).toHaveLength(3);

  await toggleSwitch('All alerts');
  expect(alertScheduler.fireDueAlerts(toTimestamp(TODAY, '19:00'))).toEqual([]);
});

test('11. the chart shows 7 and then 14 bars, with zero bars for empty days', async () => {
  const driver = new StateDriver().saveTemplate({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
  for (const date of listDates(addDays(TODAY, -9), TODAY)) driver.recordSession(date);
  await renderApp({ driver });
  await openTab('MyPage');
  await chooseOption('7 days');
  expect(screen.getAllByTestId('trend-bar')).toHaveLength(7);

  await chooseOption('14 days');
  expect(screen.getAllByTestId('trend-bar')).toHaveLength(14);
  expect(screen.getAllByRole('button', { name: /no score$/ })).toHaveLength(4);
});

describe('12. in airplane mode', () => {
  const originalApis = {
    fetch,
    XMLHttpRequest: global.XMLHttpRequest,
    WebSocket: global.WebSocket,
    EventSource: global.EventSource,
  };
  const networkCall = jest.fn(() => {
    throw new Error('Network API called in airplane mode');
  });

  beforeAll(() => Object.keys(originalApis).forEach((name) => (global[name] = networkCall)));
  afterAll(() => Object.assign(global, originalApis));

  test.each(CHECKS_2_TO_8)('%s', async (_name, runCheck) => {
    await runCheck();
    expect(networkCall).not.toHaveBeenCalled();
  });
});
