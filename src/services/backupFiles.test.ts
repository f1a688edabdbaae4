import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createBackupFiles } from './backupFiles';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URI = 'file:///mock/cache/exports/backup.json';
const share = jest.mocked(shareAsync);

function mockPickerResult(file: File | null) {
  const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
  return pickFileAsync.mockResolvedValue({ result: file, canceled: file === null });
}

function createCachedFile(text: string) {
  const file = new File(Paths.cache, 'other.json');
  file.write(text);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  share.mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('shareFile', () => {
  test('shares the file as JSON', async () => {
    await createBackupFiles().shareFile('backup.json', '{}');

    expect(share.mock.calls).toEqual([
      [EXPORT_URI, { mimeType: 'application/json', UTI: 'public.json' }],
    ]);
  });

  test('replaces an earlier export of the same name', async () => {
    const backupFiles = createBackupFiles();

    await backupFiles.shareFile('backup.json', '{"subject":"Mathematics"}');
    await backupFiles.shareFile('backup.json', '{"subject":"수학"}');

    expect(await new File(EXPORT_URI).text()).toBe('{"subject":"수학"}');
  });

  test('rejects without opening the sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });

    await expect(createBackupFiles().shareFile('backup.json', '{}')).rejects.toThrow('Disk full');
    expect(share).not.toHaveBeenCalled();
  });

  test('opens the sheet again after a failure', async () => {
    const backupFiles = createBackupFiles();
    share.mockRejectedValueOnce(new Error('No activity'));
    await expect(backupFiles.shareFile('backup.json', '{}')).rejects.toThrow('No activity');

    await backupFiles.shareFile('backup.json', '{}');

    expect(share).toHaveBeenCalledTimes(2);
  });

  test('ignores a concurrent call on Android only', async () => {
    const backupFiles = createBackupFiles();

    await Promise.all([
      backupFiles.shareFile('backup.json', '{}'),
      backupFiles.shareFile('backup.json', '{}'),
    ]);

    expect(share).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 2);
  });
});

describe('pickFile', () => {
  test('offers files of every MIME type', async () => {
    const pickFileAsync = mockPickerResult(null);

    await createBackupFiles().pickFile();

    expect(pickFileAsync.mock.calls).toEqual([[{ mimeTypes: ['*/*'] }]]);
  });

  test('resolves to null when the picker is dismissed', async () => {
    mockPickerResult(null);

    expect(await createBackupFiles().pickFile()).toBeNull();
  });

  test('reports the size in bytes without reading the file', async () => {
    const file = createCachedFile('"수학"');
    const readText = jest.spyOn(file, 'text');
    mockPickerResult(file);

    const pickedFile = await createBackupFiles().pickFile();

    expect(pickedFile?.sizeBytes).toBe(8);
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports an unknown size as 0', async () => {
    mockPickerResult(Object.defineProperty(createCachedFile('{}'), 'size', { value: null }));

    const pickedFile = await createBackupFiles().pickFile();

    expect(pickedFile?.sizeBytes).toBe(0);
  });

  test('reads the text', async () => {
    mockPickerResult(createCachedFile('"수학"'));

    const pickedFile = await createBackupFiles().pickFile();

    expect(await pickedFile?.readText()).toBe('"수학"');
  });

  test('deletes the iOS copy and keeps the Android original after reading', async () => {
    const file = createCachedFile('{}');
    mockPickerResult(file);

    const pickedFile = await createBackupFiles().pickFile();
    await pickedFile?.readText();

    expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
  });
});

describe('deleteExportedFiles', () => {
  test('deletes an export from an earlier launch', async () => {
    await createBackupFiles().shareFile('backup.json', '{}');

    await createBackupFiles().deleteExportedFiles();

    expect(new File(EXPORT_URI).exists).toBe(false);
  });

  test('keeps other files in the cache', async () => {
    const otherFile = createCachedFile('{}');
    await createBackupFiles().shareFile('backup.json', '{}');

    await createBackupFiles().deleteExportedFiles();

    expect(otherFile.exists).toBe(true);
  });

  test('resolves when nothing was exported', async () => {
    await expect(createBackupFiles().deleteExportedFiles()).resolves.toBeUndefined();
  });
});
