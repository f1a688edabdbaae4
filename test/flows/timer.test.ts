import { screen } from '@testing-library/react-native';
import { buildEnglishTemplate, LAST_MONDAY, MINUTE_MS } from '../support/builders';
import { advanceMinutes, advanceTimers, relaunchApp, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import { fillField, getButton, openDate, pressButton, saveRating } from '../support/userActions';

async function startMath(options = {}) {
  const driver = new StateDriver(LAST_MONDAY).saveTemplate().saveTemplate(buildEnglishTemplate());
  const services = await renderApp({ driver, ...options });
  await pressButton('Start Math (Lecture 1)');
  return services;
}

test('Finish is disabled at 0 seconds', async () => {
  await startMath();
  expect(getButton('Finish')).toBeDisabled();
});

test('the score preview follows the elapsed time', async () => {
  await startMath();
  await advanceMinutes(24);
  expect(screen.getAllByRole('img').map((pill) => pill.props['aria-label'])).toEqual([
    'Tough, score 56',
    'Okay, score 71',
    'Great, score 86',
  ]);
});

test('paused time is not counted', async () => {
  await startMath();
  await advanceMinutes(10);
  await pressButton('Pause');
  await advanceMinutes(50);
  await pressButton('Resume');
  await advanceMinutes(5);
  await pressButton('Pause');
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('a running timer writes nothing to storage', async () => {
  const { storage } = await startMath();
  const setItem = jest.spyOn(storage, 'setItem');
  await advanceTimers(10_500);
  expect(screen.getByRole('timer')).toHaveTextContent('00:10');
  expect(setItem).not.toHaveBeenCalled();
});

test('a tick renders neither the heading nor the controls again', async () => {
  await startMath();
  await advanceTimers(2000);
  const headingProps = screen.getByRole('heading', { name: 'Math' }).props;
  const buttonProps = getButton('Finish').props;
  await advanceTimers(5000);
  expect(screen.getByRole('heading', { name: 'Math' }).props).toBe(headingProps);
  expect(getButton('Finish').props).toBe(buttonProps);
});

test('reaching the target plays one haptic', async () => {
  const { haptics } = await renderApp({ driver: new StateDriver().saveTemplate({ targetMin: 5 }) });
  await pressButton('Start Math (Lecture 1)');
  await advanceTimers(6 * MINUTE_MS);
  await pressButton('Pause');
  await pressButton('Resume');
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a run started at 19:00 scores 86 after a relaunch at 19:24', async () => {
  await relaunchApp(await startMath({ time: '19:00' }), { time: '19:24' });
  await pressButton(/^Math/);
  await pressButton('Finish');
  await saveRating('Great');
  expect(getButton('Math (Lecture 1), Completed, 24 / 30 min, Great, score 86')).toBeOnTheScreen();
});

test('a run from Monday 23:40 to 00:20 gives Monday 40 minutes', async () => {
  await startMath({ date: LAST_MONDAY, time: '23:40' });
  await pressButton('Back');
  await advanceMinutes(40);
  await pressButton(/^Math/);
  await pressButton('Finish');
  await saveRating('Great');
  await pressButton('Back');
  await openDate(LAST_MONDAY);
  expect(screen.getByText('1 of 2 done · 40 min')).toBeOnTheScreen();
});

test('a run pauses at six hours while the app is open', async () => {
  await startMath();
  await advanceMinutes(361);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('a run capped while the app was closed can be corrected', async () => {
  await relaunchApp(await startMath({ time: '09:00' }), { time: '20:00' });
  await pressButton(/^Math/);
  expect(screen.getByRole('timer')).toHaveTextContent('6:00:00');
  await pressButton('Finish');
  await fillField('Minutes studied', '24');
  await saveRating('Great');
  expect(getButton(/24 \/ 30 min, Great, score 86$/)).toBeOnTheScreen();
});

test.each([
  ['Discard run', '00:00'],
  ['Keep it', '10:00'],
])('answering Cancel with "%s" leaves %s', async (answer, expected) => {
  await startMath();
  await advanceMinutes(10);
  await pressButton('Pause');
  await pressButton('Cancel');
  await pressButton(answer);
  expect(screen.getByRole('timer')).toHaveTextContent(expected);
});

test.each([
  ['Pause it and start', /^English.*In progress/],
  ['Cancel', /^Math.*In progress/],
])('answering a second start with "%s" leaves one run active', async (answer, expectedName) => {
  await startMath();
  await pressButton('Back');
  await pressButton('Start English (Vocabulary)');
  await pressButton(answer);
  await pressButton('Back');
  expect(getButton(/In progress/)).toHaveAccessibleName(expectedName);
});

test('Pause is disabled at 0 seconds, so a double tap on Start keeps the run active', async () => {
  await startMath();
  expect(getButton('Pause')).toBeDisabled();
});
