import { createAction } from '@reduxjs/toolkit';
import type { PersistedState } from '../types/state';

/** Adds the current time to an action's payload, so that no reducer reads the clock. */
export function addTimestamp<Payload extends object>(
  payload: Payload,
): { payload: Payload & { now: number } } {
  return { payload: { ...payload, now: Date.now() } };
}

/** Dispatched on launch, on foreground, at midnight and when a run reaches its cap. */
export const clockSynced = createAction('app/clockSynced', () => addTimestamp({}));

/** Dispatched by restore and reset. */
export const stateReplaced = createAction<PersistedState>('app/stateReplaced');
