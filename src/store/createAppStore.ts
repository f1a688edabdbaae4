import { configureStore, type Store } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../types/services';
import { createAlertListener } from './alertListener';
import { createPersistStorage } from './persistence/createPersistStorage';
import { PERSISTED_KEYS } from './persistence/createStateWriter';
import { readSnapshot } from './persistence/readSnapshot';
import { ROOT_KEY, SCHEMA_VERSION } from './persistence/storageFormat';
import { type AppDispatch, rootReducer, type RootState } from './rootReducer';
import { writeSettled } from './runtimeSlice';
import { clockSynced } from './sharedActions';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Resolves to a rehydrated store. Rejects, having written nothing, if the stored rows do not load. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const persistStorage = createPersistStorage({
    storage: services.storage,
    snapshot: await readSnapshot(services.storage),
    onWriteSettled: (result): void => void store.dispatch(writeSettled(result)),
  });
  // redux-persist reads `deserialize` but omits it from its types.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: ROOT_KEY,
    version: SCHEMA_VERSION,
    storage: persistStorage,
    whitelist: [...PERSISTED_KEYS],
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  async function flushWrites(): Promise<void> {
    await Promise.all([persistor.flush(), persistStorage.writeLatestState()]);
  }

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, flushWrites } },
        // Both development checks traverse every stored session on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createAlertListener(services.alertScheduler)),
  });
  const persistor = persistStore(store);
  await new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  store.dispatch(clockSynced());
  return store;
}
