import { screen } from '@testing-library/react-native';
import backupV1 from '../fixtures/backup-v1.json';
import { TODAY } from '../support/builders';
import { createFakeServices } from '../support/createFakeServices';
import { readStoredState, relaunchApp, renderApp } from '../support/renderApp';
import { StateDriver } from '../support/StateDriver';
import {
  chooseOption,
  confirmReset,
  openSettings,
  pickBackupFile,
  pressButton,
  toggleSwitch,
} from '../support/userActions';

const backupText = JSON.stringify(backupV1);

let services;
beforeEach(async () => {
  services = await renderApp({
    driver: new StateDriver().saveTemplate({ startTime: '19:00' }).recordSession(TODAY),
  });
  await openSettings();
});

test('the export is named after the date', async () => {
  await pressButton('Export backup');
  expect(services.backupFiles.shareFile).toHaveBeenCalledWith(
    'gongbu-dojang-2027-03-24.json',
    expect.any(String),
  );
});

test('a failed export shows an error', async () => {
  services.backupFiles.shareFile.mockRejectedValue(new Error('Disk full'));
  await pressButton('Export backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/^The file couldn’t be exported/);
});

test('an export restores an identical state on a new phone', async () => {
  await pressButton('Export backup');
  const newServices = await relaunchApp(createFakeServices());
  await openSettings();
  await pickBackupFile(newServices, services.backupFiles.shareFile.mock.lastCall[1]);
  await pressButton('Replace my diary');
  expect(await readStoredState(newServices)).toEqual(await readStoredState(services));
});

test('the restore confirmation states what the file holds', async () => {
  await pickBackupFile(services, backupText);
  expect(screen.getByLabelText('Stamps earned, 2')).toBeOnTheScreen();
});

test('a cancelled restore changes nothing', async () => {
  const expectedRows = new Map(services.storage.rows);
  await pickBackupFile(services, backupText);
  await pressButton('Cancel');
  expect(services.storage.rows).toEqual(expectedRows);
});

test('restored alerts are scheduled once permission is allowed', async () => {
  await pickBackupFile(services, backupText);
  await pressButton('Replace my diary');
  await pressButton('Allow');
  expect(services.alertScheduler.alerts).toMatchObject([{ kind: 'free' }]);
});

test.each([
  ['a truncated file', backupText.slice(0, 500), /^This file is cut off or damaged/],
  ['a foreign file', '{"notes":[]}', /^This file isn’t a Gongbu Dojang backup/],
  [
    'a newer file',
    JSON.stringify({ ...backupV1, formatVersion: 2 }),
    /^This backup is from a newer version/,
  ],
  [
    'an impossible date',
    backupText.replace('"date":"2027-03-22"', '"date":"2027-02-30"'),
    /impossible value at sessions\.0\.date/,
  ],
])('%s is refused with its cause', async (_name, text, expectedMessage) => {
  const expectedRows = new Map(services.storage.rows);
  await pickBackupFile(services, text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(services.storage.rows).toEqual(expectedRows);
});

test('a file over 50 MB is refused before it is read', async () => {
  const readText = jest.fn();
  services.backupFiles.pickFile.mockResolvedValue({ sizeBytes: 50 * 1024 * 1024 + 1, readText });
  await pressButton('Restore from backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This file is over 50 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('a file over 50 MB that reports no size is refused', async () => {
  const readText = async () => ' '.repeat(50 * 1024 * 1024 + 1);
  services.backupFiles.pickFile.mockResolvedValue({ sizeBytes: 0, readText });
  await pressButton('Restore from backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This file is over 50 MB/);
});

describe('reset', () => {
  test('ignores a double tap on the first confirmation', async () => {
    await pressButton('Reset all data');
    await pressButton('Continue');
    await pressButton('Erase everything');
    expect((await readStoredState(services)).study.templates).toHaveLength(1);
  });

  describe('with alerts on', () => {
    beforeEach(async () => {
      await toggleSwitch('All alerts');
      await confirmReset();
    });

    test('removes every row', () => {
      expect(services.storage.rows.size).toBe(0);
    });

    test('deletes the exported files', () => {
      expect(services.backupFiles.deleteExportedFiles).toHaveBeenCalledTimes(1);
    });

    test('cancels every alert', () => {
      expect(services.alertScheduler.alerts).toEqual([]);
    });
  });

  test('is not undone by the next change', async () => {
    await confirmReset();
    await chooseOption('Mon');
    expect((await readStoredState(services)).study.months).toEqual({});
  });
});
