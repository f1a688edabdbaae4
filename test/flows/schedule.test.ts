import { screen } from '@testing-library/react-native';
import { buildEnglishTemplate, TODAY, TOMORROW } from '../support/builders';
import { readStoredState, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  fillField,
  getButton,
  listRowNames,
  moveRow,
  openTab,
  pickTime,
  pressButton,
  toggleSwitch,
  toggleWeekday,
} from '../support/userActions';

async function openMathTemplate(driver = new StateDriver().saveTemplate()) {
  await renderApp({ driver });
  await openTab('Schedule');
  await pressButton(/^Math/);
}

test('one subject on Mon, Wed and Fri takes six taps and the time picker', async () => {
  const services = await renderApp();
  await pressButton('Add to schedule');
  await chooseOption('Math');
  await toggleWeekday('Monday');
  await toggleWeekday('Friday');
  await pressButton(/^Start time/);
  await pickTime(services, '18:00');
  await pressButton('Save');
  expect((await readStoredState(services)).study.templates).toMatchObject([
    { weekdays: [1, 3, 5], startTime: '18:00', targetMin: 30 },
  ]);
});

test('a template needs a weekday', async () => {
  await openMathTemplate();
  await toggleWeekday('Monday');
  await toggleWeekday('Wednesday');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
});

test('a template that would overfill a date is refused', async () => {
  await openMathTemplate(new StateDriver().saveTemplate().addSessions(50, TOMORROW));
  await toggleWeekday('Thursday');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^March 25 already has 50 sessions/);
});

test.each([
  ['32', '5 minutes more', '35'],
  ['32', '5 minutes less', '30'],
  ['300', '5 minutes more', '300'],
])('from %s, "%s" steps to %s', async (initial, buttonName, expected) => {
  await openMathTemplate();
  await fillField('Target time', initial);
  await pressButton(buttonName);
  expect(screen.getByLabelText('Target time')).toHaveDisplayValue(expected);
});

test('a record keeps its score when the target of its template changes', async () => {
  await openMathTemplate(new StateDriver().saveTemplate().recordSession(TODAY));
  await chooseOption('60 min');
  await pressButton('Save');
  await openTab('Today');
  expect(getButton(/24 \/ 30 min, Great, score 86$/)).toBeOnTheScreen();
});

test('a template that is switched off is marked in the list', async () => {
  await openMathTemplate();
  await toggleSwitch('Active');
  await pressButton('Save');
  expect(getButton('Math (Lecture 1), 30 min, Off')).toBeOnTheScreen();
});

test('leaving a changed form discards it only after confirmation', async () => {
  await openMathTemplate();
  await fillField('Label (optional)', 'Lecture 2');
  await pressButton('Back');
  await pressButton('Discard');
  expect(listRowNames('template-row')).toEqual(['Math (Lecture 1)']);
});

test.each([
  ['Delete upcoming sessions too', []],
  ['Delete, but keep 3 upcoming', ['Math (Lecture 1)']],
])('"%s" leaves %j on Today', async (choice, expected) => {
  await openMathTemplate();
  await pressButton('Delete');
  await pressButton(choice);
  await openTab('Today');
  expect(listRowNames('session-row')).toEqual(expected);
});

test('the weekday selector lists the templates of the chosen day', async () => {
  await renderApp({
    driver: new StateDriver().saveTemplate().saveTemplate(buildEnglishTemplate({ weekdays: [0] })),
  });
  await openTab('Schedule');
  await chooseOption('Sunday, 1 session');
  expect(listRowNames('template-row')).toEqual(['English (Vocabulary)']);
});

test('"move down" reorders the templates of a weekday', async () => {
  await renderApp({
    driver: new StateDriver().saveTemplate().saveTemplate(buildEnglishTemplate()),
  });
  await openTab('Schedule');
  await moveRow(getButton(/^Math/), 'moveDown');
  expect(listRowNames('template-row')).toEqual(['English (Vocabulary)', 'Math (Lecture 1)']);
});
