import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import { runtimeSlice } from './runtimeSlice';
import { scheduledAlertsSlice } from './scheduledAlertsSlice';
import { settingsSlice } from './settingsSlice';
import { studyReducer } from './studySlice';

export const rootReducer = combineReducers({
  study: studyReducer,
  settings: settingsSlice.reducer,
  scheduledAlerts: scheduledAlertsSlice.reducer,
  runtime: runtimeSlice.reducer,
});

export interface ThunkExtraArgument {
  services: Services;
  /** Writes every unsaved change now. Resolves even on failure, which sets `hasWriteFailed`. */
  flushWrites: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtraArgument, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtraArgument,
  UnknownAction
>;
