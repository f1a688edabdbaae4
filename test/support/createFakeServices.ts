import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { FakeAlertScheduler } from '../../dev/fakes/FakeAlertScheduler';

export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    alertScheduler: new FakeAlertScheduler(),
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    backupFiles: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    system: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      getTimeZone: jest.fn().mockReturnValue('Asia/Seoul'),
      reloadApp: jest.fn().mockResolvedValue(undefined),
    },
    TimePicker: jest.fn().mockReturnValue(null),
  };
}
