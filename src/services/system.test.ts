import { reloadAppAsync } from 'expo';
import { type Calendar, getCalendars } from 'expo-localization';
import { Linking } from 'react-native';
import { createDeviceSystem } from './system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

test("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createDeviceSystem().openSettings();

  expect(openSettings.mock.calls).toEqual([[]]);
});

test('reads the time zone from the operating system on every call', () => {
  const system = createDeviceSystem();
  setTimeZone('Asia/Seoul');
  expect(system.getTimeZone()).toBe('Asia/Seoul');

  setTimeZone('Europe/Paris');
  expect(system.getTimeZone()).toBe('Europe/Paris');
});

test('reloads the app', async () => {
  await createDeviceSystem().reloadApp();

  expect(jest.mocked(reloadAppAsync).mock.calls).toEqual([[]]);
});
