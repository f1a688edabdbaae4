import { screen } from '@testing-library/react-native';
import { timerStarted } from '../../src/store/studySlice';
import {
  buildEnglishTemplate,
  LAST_MONDAY,
  NEXT_MONDAY,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  fillField,
  getButton,
  listRowNames,
  openDate,
  openTab,
  pressButton,
  pressMathAction,
  saveRating,
} from '../support/userActions';

async function renderDate(date, driver = new StateDriver().saveTemplate()) {
  await renderApp({ driver });
  await openDate(date);
}

test('a Monday on which the app stayed closed shows 0 on Tuesday', async () => {
  await renderApp({
    driver: new StateDriver('2027-03-06').saveTemplate().saveTemplate(buildEnglishTemplate()),
    date: YESTERDAY,
  });
  await openTab('Calendar');
  expect(getButton('Monday, March 22, score 0')).toBeOnTheScreen();
});

test('a date in a later month lists its sessions when opened', async () => {
  await renderApp({ driver: new StateDriver().saveTemplate() });
  await openTab('Calendar');
  await pressButton('Next month');
  await pressButton('Monday, April 19, sessions planned');
  expect(listRowNames('day-session-row')).toEqual(['Math (Lecture 1)']);
});

test('"Back to today" returns from another month', async () => {
  await renderApp();
  await openTab('Calendar');
  await pressButton('Previous month');
  await pressButton('Back to today');
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('a one-off session is added inline', async () => {
  await renderDate(TOMORROW);
  await pressButton('Add session');
  await chooseOption('Science');
  await pressButton('Save');
  expect(listRowNames('day-session-row')).toEqual(['Science']);
});

test('the label and target of one date are edited inline', async () => {
  await renderDate(NEXT_MONDAY);
  await pressMathAction('Edit');
  await fillField('Label (optional)', 'Exam');
  await chooseOption('90 min');
  await pressButton('Save');
  expect(getButton('Math (Exam), Not started, 90 min')).toBeOnTheScreen();
});

test('a future session cannot be recorded', async () => {
  await renderDate(NEXT_MONDAY);
  await pressButton(/^Math/);
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
});

test('a manual record needs an emoticon', async () => {
  await renderDate(TODAY);
  await pressMathAction('Record');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose how it went.');
});

test('only the recorded one of two projected sessions is counted', async () => {
  await renderDate(
    LAST_MONDAY,
    new StateDriver().saveTemplate().saveTemplate(buildEnglishTemplate()),
  );
  await pressButton('Record Math (Lecture 1)');
  await saveRating('Okay');
  expect(screen.getByText('1 of 1 done · 30 min')).toBeOnTheScreen();
});

test('a skipped session is restored from the collapsed row', async () => {
  await renderDate(TODAY);
  await pressMathAction('Skip');
  await pressButton('1 skipped');
  await pressButton('Restore Math (Lecture 1)');
  expect(listRowNames('day-session-row')).toEqual(['Math (Lecture 1)']);
});

test('a cancelled deletion keeps the session', async () => {
  await renderDate(TODAY, new StateDriver().addSession());
  await pressMathAction('Delete');
  await pressButton('Cancel');
  expect(listRowNames('day-session-row')).toEqual(['Math (Lecture 1)']);
});

test('a one-off session with recorded time is deleted after confirmation', async () => {
  const key = { date: TODAY, id: 'started' };
  await renderDate(TODAY, new StateDriver().addSession(key).dispatch(timerStarted(key)));
  await pressMathAction('Delete');
  expect(screen.getByText('Delete this session?')).toBeOnTheScreen();
  await pressButton('Delete');
  expect(screen.getByText('No sessions on this day')).toBeOnTheScreen();
});
