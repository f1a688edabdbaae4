import {
  english,
  getTemplateSessionKey,
  NEXT_MONDAY,
  NEXT_WEDNESDAY,
  NOW,
  TODAY,
  TOMORROW,
} from '../../test/support/builders';
import { StateDriver } from '../../test/support/StateDriver';
import { sessionSkipped, timerStarted } from '../store/studySlice';
import { toDateKey, toTimestamp } from '../utils/dates';
import { planAlerts, setAlertSwitch } from './alerts';
import { INITIAL_STATE } from './initialState';

function planWithSettings({ study }, overrides = {}) {
  const settings = { ...INITIAL_STATE.settings, notifyAll: true, notifyStart: true, ...overrides };
  return planAlerts(english, { study, settings }, NOW);
}

function listAlertDates(driver) {
  return planWithSettings(driver).map((alert) => toDateKey(alert.fireAt));
}

test('plans a start alert at the start time', () => {
  expect(
    planWithSettings(new StateDriver().addSession({ id: 'math', startTime: '19:00' })),
  ).toEqual([
    {
      kind: 'start',
      fireAt: Date.parse('2027-03-24T19:00+09:00'),
      sessionId: 'math',
      style: 'banner',
      title: 'Math (Lecture 1)',
      body: 'Time to start. Your target is 30 min.',
    },
  ]);
});

test('plans a 00:00 alert at midnight', () => {
  const [alert] = planWithSettings(
    new StateDriver().addSession({ date: TOMORROW, startTime: '00:00' }),
  );
  expect(alert.fireAt).toBe(Date.parse('2027-03-25T00:00+09:00'));
});

test.each([
  ['a start time that has passed', { startTime: '16:59' }],
  ['no start time', { startTime: null }],
  ['a date beyond today + 7', { startTime: '19:00', date: '2027-04-01' }],
])('plans no alert for %s', (_name, details) => {
  expect(planWithSettings(new StateDriver().addSession(details))).toEqual([]);
});

test.each([
  ['started', timerStarted],
  ['skipped', sessionSkipped],
])('plans no alert for a %s session', (_name, createAction) => {
  const driver = new StateDriver().saveTemplate({ startTime: '19:00' });
  driver.dispatch(createAction(getTemplateSessionKey(TODAY)));
  expect(listAlertDates(driver)).toEqual([NEXT_MONDAY, NEXT_WEDNESDAY]);
});

test('plans the nearest 63 of 100 start alerts and the free-time alert', () => {
  const driver = new StateDriver();
  const fireTimes = [];
  for (const date of [NEXT_MONDAY, TOMORROW]) {
    for (let minute = 59; minute >= 10; minute--) {
      driver.addSession({ date, startTime: `19:${minute}` });
      fireTimes.unshift(toTimestamp(date, `19:${minute}`));
    }
  }
  expect(planWithSettings(driver, { notifyFree: true })).toMatchObject([
    ...fireTimes.slice(0, 63).map((fireAt) => ({ kind: 'start', fireAt })),
    { kind: 'free' },
  ]);
});

test('plans the free-time alert for tomorrow once its time has passed', () => {
  const [alert] = planWithSettings(new StateDriver(), { notifyFree: true, freeTime: '00:00' });
  expect(alert.fireAt).toBe(Date.parse('2027-03-25T00:00+09:00'));
});

test.each([
  ['notifyAll', { notifyAll: true, notifyStart: true, notifyFree: false }],
  ['notifyStart', { notifyAll: true, notifyStart: true, notifyFree: false }],
  ['notifyFree', { notifyAll: true, notifyStart: false, notifyFree: true }],
])('turning on %s on a fresh install gives %j', (name, expected) => {
  expect(setAlertSwitch(INITIAL_STATE.settings, name, true)).toMatchObject(expected);
});
