import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isRunCapped } from '../domain/timer';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { selectActiveRun, selectToday } from '../store/selectors';
import { clockSynced } from '../store/sharedActions';
import { flushState } from '../store/thunks';
import { toDateKey } from '../utils/dates';

/** Polling also notices a changed device clock, which a timeout set for midnight would miss. */
const POLL_INTERVAL_MS = 1000;

function isStateStale(state: RootState, now: number): boolean {
  const activeRun = selectActiveRun(state);
  if (activeRun && isRunCapped(activeRun, now)) return true;
  return toDateKey(now) !== selectToday(state);
}

/** Keeps the store in step with the wall clock, and writes it out when the app is backgrounded. */
export function useClockSync(): void {
  const store = useAppStore();
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (isStateStale(store.getState(), Date.now())) store.dispatch(clockSynced());
    }, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.dispatch(clockSynced());
      else void store.dispatch(flushState());
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [store]);
}
