import { createHistoryFixture, SIX_YEARS_IN_DAYS } from '../../dev/fixtures/createHistoryFixture';
import { writeFixture } from '../../dev/fixtures/writeFixture';
import { createAppStore } from '../../src/store/createAppStore';
import { readSnapshot } from '../../src/store/persistence/readSnapshot';
import { templateSaved } from '../../src/store/studySlice';
import {
  changeAlertSwitch,
  exportBackup,
  pickBackup,
  resetAllData,
  restoreBackup,
} from '../../src/store/thunks';
import { buildTemplate, NOW } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';

let services;
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  services = createFakeServices();
});

function saveTemplate(store, overrides = {}) {
  store.dispatch(templateSaved(buildTemplate({ startTime: '19:00', ...overrides })));
}

function delayMethod(target, methodName, delayMs) {
  const method = target[methodName].bind(target);
  target[methodName] = async (...callArguments) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return method(...callArguments);
  };
}

async function saveTwentyEdits(store) {
  for (let targetMin = 11; targetMin <= 30; targetMin++) {
    saveTemplate(store, { targetMin });
    await jest.advanceTimersByTimeAsync(7);
  }
  await jest.runAllTimersAsync();
}

describe('persistence', () => {
  test('a launch without changes writes nothing', async () => {
    await writeFixture(services.storage, createHistoryFixture({ now: NOW, dayCount: 7, seed: 1 }));
    const setItem = jest.spyOn(services.storage, 'setItem');
    await createAppStore(services);
    await jest.runAllTimersAsync();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('the last of twenty edits is stored on slow storage', async () => {
    delayMethod(services.storage, 'setItem', 20);
    const store = await createAppStore(services);
    await saveTwentyEdits(store);
    expect((await readSnapshot(services.storage)).state.study).toEqual(store.getState().study);
  });

  test('a failing write is not retried without a further change', async () => {
    const store = await createAppStore(services);
    const setItem = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    saveTemplate(store);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

describe('the alert listener', () => {
  let store;
  beforeEach(async () => {
    store = await createAppStore(services);
    await store.dispatch(changeAlertSwitch('notifyStart', true));
    await jest.runAllTimersAsync();
  });

  test('records each scheduled alert', async () => {
    saveTemplate(store, { weekdays: [4] });
    await jest.runAllTimersAsync();
    expect(store.getState().scheduledAlerts).toEqual([
      {
        id: '2027-03-25:math',
        sessionId: '2027-03-25:math',
        kind: 'start',
        fireAt: Date.parse('2027-03-25T19:00+09:00'),
        osNotificationId: 'notification-1',
      },
    ]);
  });

  test('leaves no duplicate after twenty rapid edits', async () => {
    delayMethod(services.alertScheduler, 'schedule', 20);
    await saveTwentyEdits(store);
    expect(services.alertScheduler.alerts.map((alert) => alert.sessionId)).toEqual([
      '2027-03-24:math',
      '2027-03-29:math',
      '2027-03-31:math',
    ]);
  });

  test('schedules the other alerts when one fails', async () => {
    jest.spyOn(services.alertScheduler, 'schedule').mockRejectedValueOnce(new Error('Rejected'));
    saveTemplate(store);
    await jest.runAllTimersAsync();
    expect(services.alertScheduler.alerts.map((alert) => alert.sessionId)).toEqual([
      '2027-03-29:math',
      '2027-03-31:math',
    ]);
  });
});

test.each([7, SIX_YEARS_IN_DAYS])(
  'export, reset and restore of %i days stores an identical state',
  async (dayCount) => {
    const state = createHistoryFixture({ now: NOW, dayCount, seed: 2 });
    await writeFixture(services.storage, state);
    const store = await createAppStore(services);
    await store.dispatch(exportBackup());
    await store.dispatch(resetAllData());

    const [, text] = services.backupFiles.shareFile.mock.lastCall;
    services.backupFiles.pickFile.mockResolvedValue({
      sizeBytes: Buffer.byteLength(text),
      readText: async () => text,
    });
    const { backup } = await store.dispatch(pickBackup());
    await store.dispatch(restoreBackup(backup));
    expect((await readSnapshot(services.storage)).state).toEqual(state);
  },
);
