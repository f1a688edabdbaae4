import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';
import type { DeviceSystem } from '../types/services';

export function createDeviceSystem(): DeviceSystem {
  return {
    openSettings: () => Linking.openSettings(),
    getTimeZone: () => getCalendars()[0].timeZone,
    reloadApp: () => reloadAppAsync(),
  };
}
