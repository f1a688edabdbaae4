import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../types/services';
import { createAlertScheduler } from './alertScheduler';
import { createBackupFiles } from './backupFiles';
import { createHaptics } from './haptics';
import { createShareSheet } from './shareSheet';
import { createDeviceSystem } from './system';
import { TimePicker } from './TimePicker';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    alertScheduler: createAlertScheduler(),
    shareSheet: createShareSheet(),
    backupFiles: createBackupFiles(),
    haptics: createHaptics(),
    system: createDeviceSystem(),
    TimePicker,
  };
}
