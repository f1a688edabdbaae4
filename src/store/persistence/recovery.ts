import { getBackupFileName, serializeBackup } from '../../domain/backup';
import { STORAGE_DUMP_FORMAT } from '../../types/backup';
import type { KeyValueStorage, Services } from '../../types/services';
import { toDateKey } from '../../utils/dates';
import { readSnapshot } from './readSnapshot';
import { listRowKeys, removeRowsExcept } from './storageRows';

/** Serializes each row verbatim, with null for an unreadable one. Rejects if none is readable. */
async function serializeStorageDump(storage: KeyValueStorage, now: number): Promise<string> {
  const rows: Record<string, string | null> = {};
  for (const key of await listRowKeys(storage)) {
    rows[key] = await storage.getItem(key).catch(() => null);
  }
  if (Object.values(rows).every((text) => text === null)) {
    throw new Error(`No readable storage row: rowCount=${Object.keys(rows).length}`);
  }
  return JSON.stringify({ format: STORAGE_DUMP_FORMAT, exportedAt: now, rows });
}

/** Shares what is stored, without a store: as a backup if it loads, otherwise as a raw dump. */
export async function exportStorage(services: Services, now: number): Promise<void> {
  const { storage, backupFiles } = services;
  const snapshot = await readSnapshot(storage).catch(() => null);
  if (snapshot) {
    await backupFiles.shareFile(getBackupFileName(now), serializeBackup(snapshot.state, now));
  } else {
    const fileName = `gongbu-dojang-recovery-${toDateKey(now)}.json`;
    await backupFiles.shareFile(fileName, await serializeStorageDump(storage, now));
  }
}

/** Resets without a store. */
export async function eraseStorage(services: Services): Promise<void> {
  await removeRowsExcept(services.storage, []);
  await services.backupFiles.deleteExportedFiles();
}
