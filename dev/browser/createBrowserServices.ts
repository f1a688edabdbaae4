import noop from 'lodash/noop';
import type { Services } from '../../src/types/services';
import { FakeAlertScheduler } from '../fakes/FakeAlertScheduler';
import { browserBackupFiles } from './browserBackupFiles';
import { browserShareSheet } from './browserShareSheet';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserStorage } from './createBrowserStorage';

function rejectShare(): Promise<never> {
  return Promise.reject(new Error('Simulated share failure: share=error'));
}

export function createBrowserServices(query: URLSearchParams): Services {
  const alertScheduler = new FakeAlertScheduler();
  alertScheduler.permission = query.get('permission') === 'denied' ? 'denied' : 'granted';
  const isShareFailing = query.get('share') === 'error';
  return {
    storage: createBrowserStorage(query),
    alertScheduler,
    shareSheet: isShareFailing ? { shareText: rejectShare } : browserShareSheet,
    backupFiles: isShareFailing
      ? { ...browserBackupFiles, shareFile: rejectShare }
      : browserBackupFiles,
    haptics: { playImpact: noop, playSuccess: noop },
    system: {
      openSettings: async () => window.alert('A phone opens its system settings here.'),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      reloadApp: async () => window.location.reload(),
    },
    TimePicker: BrowserTimePicker,
  };
}
