import type { Storage } from 'redux-persist';
import { INITIAL_STATE } from '../../domain/initialState';
import type { KeyValueStorage } from '../../types/services';
import type { PersistedState } from '../../types/state';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { createStateWriter } from './createStateWriter';
import type { StorageSnapshot } from './readSnapshot';

interface PersistStorage extends Storage {
  /** Stores the last state passed to `setItem`, unless it is stored already. Never rejects. */
  writeLatestState(): Promise<void>;
}

/**
 * Adapts the partitioned rows to redux-persist. It requires a `snapshot`, so no writer can exist
 * after a failed load; redux-persist's own loader would overwrite the rows with the initial state.
 */
export function createPersistStorage(options: {
  storage: KeyValueStorage;
  snapshot: StorageSnapshot;
  onWriteSettled: (result: { hasFailed: boolean }) => void;
}): PersistStorage {
  const { storage, snapshot, onWriteSettled } = options;
  const writeState = createStateWriter(storage, snapshot);
  let latestState = snapshot.state;

  const writeLatestState = createSerialRunner(() =>
    writeState(latestState).then(
      () => onWriteSettled({ hasFailed: false }),
      () => onWriteSettled({ hasFailed: true }),
    ),
  );

  function setItem(_key: string, state: PersistedState): Promise<void> {
    // redux-persist mutates `state` after this call, so its fields are copied.
    const { study, settings, scheduledAlerts } = state;
    latestState = { study, settings, scheduledAlerts };
    return writeLatestState();
  }

  return {
    getItem: () => Promise.resolve(latestState),
    setItem,
    removeItem: (key) => setItem(key, INITIAL_STATE),
    writeLatestState,
  };
}
