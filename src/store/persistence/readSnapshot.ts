import { INITIAL_STATE } from '../../domain/initialState';
import type { KeyValueStorage } from '../../types/services';
import type { MonthPartition, PersistedState } from '../../types/state';
import type { MonthKey } from '../../utils/dates';
import { parseMonthPartition, parseRootRow, ROOT_KEY } from './storageFormat';
import { listRowKeys } from './storageRows';

/** A committed state and the rows that hold it. */
export interface StorageSnapshot {
  state: PersistedState;
  partitionKeys: Record<MonthKey, string>;
  revision: number;
}

export const EMPTY_SNAPSHOT: StorageSnapshot = {
  state: INITIAL_STATE,
  partitionKeys: {},
  revision: 0,
};

async function readMonthPartition(storage: KeyValueStorage, key: string): Promise<MonthPartition> {
  const text = await storage.getItem(key);
  if (text === null) throw new Error(`Missing month partition: key=${key}`);
  return parseMonthPartition(text);
}

/** Reads the whole committed state, or rejects if any row is unreadable. Never writes. */
export async function readSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const rootText = await storage.getItem(ROOT_KEY);
  if (rootText === null) {
    const rowCount = (await listRowKeys(storage)).length;
    if (rowCount > 0) throw new Error(`Missing root row: key=${ROOT_KEY}, rowCount=${rowCount}`);
    return EMPTY_SNAPSHOT;
  }

  const root = parseRootRow(rootText);
  const monthEntries = await Promise.all(
    Object.entries(root.partitionKeys).map(
      async ([month, key]) => [month, await readMonthPartition(storage, key)] as const,
    ),
  );
  const { subjects, templates, generatedThrough, settings, scheduledAlerts } = root;
  const study = { subjects, templates, generatedThrough, months: Object.fromEntries(monthEntries) };
  return {
    state: { study, settings, scheduledAlerts },
    partitionKeys: root.partitionKeys,
    revision: root.revision,
  };
}
