import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupFiles } from '../types/services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Call once per file: iOS picks a temporary copy, deleted here. Android picks the original. */
async function readPickedFile(file: File): Promise<string> {
  try {
    return await file.text();
  } finally {
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}

export function createBackupFiles(): BackupFiles {
  let isSharing = false;

  return {
    async shareFile(fileName, text) {
      // Android rejects a concurrent call. On iOS a sheet that fails to present never settles, so
      // the flag would block every later export.
      if (isSharing && Platform.OS === 'android') return;
      isSharing = true;
      try {
        const exportDirectory = getExportDirectory();
        exportDirectory.create({ idempotent: true, intermediates: true });
        const file = new File(exportDirectory, fileName);
        file.write(text);
        // The file stays in the cache: the receiving app may read it after the sheet closes.
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } finally {
        isSharing = false;
      }
    },

    async pickFile() {
      // The app that saved a file sets its MIME type, so a JSON filter can hide a valid backup.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      if (!file) return null;
      // `size` is 0 or, despite its type, null when the document provider does not report it.
      return { sizeBytes: file.size ?? 0, readText: () => readPickedFile(file) };
    },

    async deleteExportedFiles() {
      const exportDirectory = getExportDirectory();
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
