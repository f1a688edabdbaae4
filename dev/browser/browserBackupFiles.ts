import type { BackupFiles } from '../../src/types/services';

const exportedUrls: string[] = [];

/** Exports as a download, and picks with a file input. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    exportedUrls.push(link.href);
    link.click();
  },
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
  async deleteExportedFiles() {
    for (const url of exportedUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
