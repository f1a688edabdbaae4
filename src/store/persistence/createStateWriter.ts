import isEqual from 'lodash/isEqual';
import { INITIAL_STATE } from '../../domain/initialState';
import type { KeyValueStorage } from '../../types/services';
import type { PersistedState } from '../../types/state';
import { EMPTY_SNAPSHOT, type StorageSnapshot } from './readSnapshot';
import { getPartitionKey, ROOT_KEY, type RootRow, SCHEMA_VERSION } from './storageFormat';
import { removeRowsExcept } from './storageRows';

export const PERSISTED_KEYS = ['study', 'settings', 'scheduledAlerts'] as const;

function isSameState(first: PersistedState, second: PersistedState): boolean {
  return PERSISTED_KEYS.every((key) => first[key] === second[key]);
}

function serializeRootRow({ state, partitionKeys, revision }: StorageSnapshot): string {
  const { subjects, templates, generatedThrough } = state.study;
  const { settings, scheduledAlerts } = state;
  const root: RootRow = {
    schemaVersion: SCHEMA_VERSION,
    revision,
    partitionKeys,
    subjects,
    templates,
    generatedThrough,
    settings,
    scheduledAlerts,
  };
  return JSON.stringify(root);
}

/**
 * Returns a function that stores a state atomically. Changed months go to new rows, and replacing
 * the root row commits them, so an interruption leaves either the old state or the new one.
 * The root row is created first and removed last, so partitions without it indicate damage.
 * Calls must not overlap.
 */
export function createStateWriter(
  storage: KeyValueStorage,
  loadedSnapshot: StorageSnapshot,
): (state: PersistedState) => Promise<void> {
  let committed = loadedSnapshot;
  // A rejected commit may still have reached the disk. Its revision is therefore never reused, and
  // no row is removed until a later commit has succeeded.
  let revision = loadedSnapshot.revision;

  async function commitState(state: PersistedState): Promise<void> {
    revision += 1;
    if (isEqual(committed.state, INITIAL_STATE) && (await storage.getItem(ROOT_KEY)) === null) {
      await storage.setItem(ROOT_KEY, serializeRootRow(EMPTY_SNAPSHOT));
    }
    const partitionKeys: RootRow['partitionKeys'] = {};
    for (const [month, partition] of Object.entries(state.study.months)) {
      let key = committed.partitionKeys[month];
      if (key === undefined || partition !== committed.state.study.months[month]) {
        key = getPartitionKey(month, revision);
        await storage.setItem(key, JSON.stringify(partition));
      }
      partitionKeys[month] = key;
    }
    await storage.setItem(ROOT_KEY, serializeRootRow({ state, partitionKeys, revision }));
    committed = { state, partitionKeys, revision };
  }

  return async (state) => {
    const hasFailedCommit = revision !== committed.revision;
    if (hasFailedCommit || !isSameState(state, committed.state)) await commitState(state);
    await removeRowsExcept(storage, [ROOT_KEY, ...Object.values(committed.partitionKeys)]);
    if (isEqual(state, INITIAL_STATE)) await storage.removeItem(ROOT_KEY);
  };
}
