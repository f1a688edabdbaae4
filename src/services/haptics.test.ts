import { impactAsync, notificationAsync } from 'expo-haptics';
import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

test('plays a medium impact', () => {
  createHaptics().playImpact();

  expect(jest.mocked(impactAsync).mock.calls).toEqual([['medium']]);
});

test('plays the success pattern', () => {
  createHaptics().playSuccess();

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});
