import { act, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { writeFixture } from '../../dev/fixtures/writeFixture';
import { App } from '../../src/App';
import { readSnapshot } from '../../src/store/persistence/readSnapshot';
import { toTimestamp } from '../../src/utils/dates';
import { MINUTE_MS, TODAY } from './builders';
import { createFakeServices } from './createFakeServices';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.clearAllTimers());

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finishes animations and writes, and leaves the wall clock where it was. */
export async function flushTimers(durationMs = 300) {
  const now = Date.now();
  await advanceTimers(durationMs);
  jest.setSystemTime(now);
}

/** Moves the wall clock, running only the timers of the last second. */
export async function advanceMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS - 1000);
  await advanceTimers(1000);
  await flushTimers();
}

export async function emitAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await flushTimers();
}

/** Renders the real App on fake services, with the state of `driver` already stored. */
export async function renderApp({
  driver = undefined,
  services = createFakeServices(),
  date = TODAY,
  time = '17:00',
  language = 'en',
} = {}) {
  jest.setSystemTime(toTimestamp(date, time));
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  if (driver) await writeFixture(services.storage, driver.persistedState);
  render(<App services={services} />);
  await flushTimers();
  return services;
}

/** Simulates process death, in which no pending timer runs, and a new launch. */
export function relaunchApp(services, options = {}) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({ services, ...options });
}

export async function readStoredState(services) {
  return (await readSnapshot(services.storage)).state;
}
