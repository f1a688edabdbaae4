import { useCallback, useEffect, useRef, useState } from 'react';
import { type AppStore, createAppStore } from '../store/createAppStore';
import { UnsupportedVersionError } from '../store/persistence/storageFormat';
import type { Services } from '../types/services';

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: AppStore }
  | { status: 'failed'; cause: 'unreadable' | 'newerVersion' };

async function loadStore(services: Services): Promise<LoadState> {
  try {
    return { status: 'loaded', store: await createAppStore(services) };
  } catch (error) {
    const cause = error instanceof UnsupportedVersionError ? 'newerVersion' : 'unreadable';
    return { status: 'failed', cause };
  }
}

/** Creates the store on mount. `retryLoad` is for a failed load only. */
export function useStoreLoader(services: Services): {
  loadState: LoadState;
  retryLoad: () => Promise<void>;
} {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const hasStarted = useRef(false);
  const retryLoad = useCallback(() => loadStore(services).then(setLoadState), [services]);

  useEffect(() => {
    // Fast Refresh runs effects again, and two stores would overwrite each other's rows.
    if (hasStarted.current) return;
    hasStarted.current = true;
    void retryLoad();
  }, [retryLoad]);

  return { loadState, retryLoad };
}
