import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceMinutes, flushTimers } from './renderApp';

const user = userEvent.setup();

/** Queries what the student can reach: the open sheet if there is one, otherwise the screen. */
export function getTopLayer() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal ? within(modal) : screen;
}

/** Runs `interact` without moving the wall clock, so that timed results are exact. */
async function runInteraction(interact) {
  const now = Date.now();
  await interact();
  await flushTimers();
  jest.setSystemTime(now);
}

function pressElement(element) {
  return runInteraction(() => user.press(element));
}

export function getButton(name) {
  return getTopLayer().getByRole('button', { name });
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function chooseOption(name) {
  return pressElement(getTopLayer().getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export function toggleWeekday(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function fillField(label, text) {
  return runInteraction(() => user.paste(screen.getByLabelText(label), text));
}

export function openTab(name) {
  return pressElement(screen.getByTestId(`tab-${name}`));
}

export async function openDate(date) {
  await openTab('Calendar');
  await pressElement(screen.getByTestId(`day-cell-${date}`));
}

export async function openSettings() {
  await openTab('MyPage');
  await pressButton('Settings');
}

export function pressAndroidBack() {
  return runInteraction(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
}

/** A real drag needs layout, so the browser tests cover it. */
export function moveRow(row, actionName) {
  return runInteraction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function pickTime(services, time) {
  const [{ onChange, onClose }] = services.TimePicker.mock.lastCall;
  return runInteraction(() =>
    act(async () => {
      onChange(time);
      onClose();
    }),
  );
}

/** Returns the names of the rows, in order. */
export function listRowNames(testId) {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** From Today, runs Math for `minutes` and stops at the self-assessment. */
export async function runMathSession(minutes) {
  await pressButton(/^Math/);
  await pressButton('Start');
  await advanceMinutes(minutes);
  await pressButton('Finish');
}

export async function saveRating(emoticonName) {
  await chooseOption(emoticonName);
  await pressButton('Save');
}

/** In the open Day sheet, expands Math and presses one of its actions. */
export async function pressMathAction(actionName) {
  await pressButton(/^Math/);
  await pressButton(actionName);
}

export async function confirmReset() {
  await pressButton('Reset all data');
  await pressButton('Continue');
  await flushTimers(1000);
  await pressButton('Erase everything');
}

export function pickBackupFile(services, text) {
  services.backupFiles.pickFile.mockResolvedValue({
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
  });
  return pressButton('Restore from backup');
}

export function listSharedTexts(services) {
  return services.shareSheet.shareText.mock.calls.map(([message]) => message);
}
