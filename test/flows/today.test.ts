import { screen } from '@testing-library/react-native';
import { LAST_MONDAY, TODAY } from '../support/builders';
import { advanceMinutes, relaunchApp, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  fillField,
  getButton,
  listRowNames,
  openDate,
  openTab,
  pressAndroidBack,
  pressButton,
  pressMathAction,
  runMathSession,
  saveRating,
} from '../support/userActions';

async function openOneOffForm() {
  const services = await renderApp();
  await pressButton('Add for today only');
  return services;
}

test('a first session is added, timed, rated and still on the calendar after a restart', async () => {
  const services = await openOneOffForm();
  await chooseOption('Math');
  await fillField('Label (optional)', 'Lecture 1');
  await pressButton('Save');
  await runMathSession(30);
  await saveRating('Okay');

  await relaunchApp(services);
  await openTab('Calendar');
  expect(getButton('Wednesday, March 24, score 85, Today')).toBeOnTheScreen();
});

test('padded, multi-line and full-width input is normalized', async () => {
  await openOneOffForm();
  await fillField('Subject', ' Math ');
  await fillField('Label (optional)', 'Lecture\n1');
  await fillField('Target time', '４５');
  await pressButton('Save');
  expect(getButton('Math (Lecture 1), Not started, 45 min')).toBeOnTheScreen();
});

test('each invalid field shows its error', async () => {
  await openOneOffForm();
  await fillField('Target time', '301');
  await pressButton('Save');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter a subject.',
    'Enter a whole number of minutes from 5 to 300.',
  ]);
});

test('a form with an error keeps what was typed', async () => {
  await openOneOffForm();
  await fillField('Label (optional)', 'Lecture 1');
  await pressButton('Save');
  expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Lecture 1');
});

test('Android back asks before discarding typed text', async () => {
  await openOneOffForm();
  await fillField('Subject', 'Math');
  await pressAndroidBack();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Math');
});

test('a 51st session is refused with the limit', async () => {
  await renderApp({ driver: new StateDriver().addSessions(50) });
  await pressButton('Add');
  await pressButton('Add for today only');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'March 24 already has 50 sessions, the most a day can hold.',
  );
});

test('Today moves to the new date at midnight', async () => {
  await renderApp({ time: '23:59' });
  await advanceMinutes(2);
  expect(screen.getByText('Thursday, March 25')).toBeOnTheScreen();
});

test('the summary shows the current streak', async () => {
  await renderApp({
    driver: new StateDriver().saveTemplate().recordSession(LAST_MONDAY).recordSession(TODAY),
  });
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('Today shows a change that was made in another tab', async () => {
  await renderApp({ driver: new StateDriver().saveTemplate() });
  await openDate(TODAY);
  await pressMathAction('Skip');
  await pressButton('Close');
  await openTab('Today');
  expect(screen.getByText('No sessions today')).toBeOnTheScreen();
});

test('a Korean device gets Korean dates', async () => {
  await renderApp({ language: 'ko' });
  expect(screen.getByText('3월 24일 수요일')).toBeOnTheScreen();
});

test('an unscheduled Today names the date of the next session', async () => {
  await renderApp({ driver: new StateDriver().saveTemplate({ weekdays: [5] }) });
  expect(screen.getByText('Your next session is on Friday, March 26.')).toBeOnTheScreen();
});

test('the subject of a one-off session is corrected from Today', async () => {
  await renderApp({ driver: new StateDriver().addSession() });
  await pressButton('Edit today’s sessions');
  await pressMathAction('Edit');
  await fillField('Subject', 'Algebra');
  await pressButton('Save');
  await pressButton('Close');
  expect(listRowNames('session-row')).toEqual(['Algebra (Lecture 1)']);
});
