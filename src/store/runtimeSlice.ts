import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertPermission } from '../types/services';
import { type DateKey, toDateKey } from '../utils/dates';
import { clockSynced, stateReplaced } from './sharedActions';

/** State that is never persisted. Persisting `hasWriteFailed` would retry a failed write forever. */
interface RuntimeState {
  /** Set by `clockSynced` before the first render. */
  today: DateKey;
  hasWriteFailed: boolean;
  /** Null until the first check. */
  alertPermission: AlertPermission | null;
  wasPermissionRequestDenied: boolean;
}

const initialState: RuntimeState = {
  today: '',
  hasWriteFailed: false,
  alertPermission: null,
  wasPermissionRequestDenied: false,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    writeSettled: (runtime, action: PayloadAction<{ hasFailed: boolean }>) => {
      runtime.hasWriteFailed = action.payload.hasFailed;
    },
    permissionChecked: (runtime, action: PayloadAction<AlertPermission>) => {
      runtime.alertPermission = action.payload;
    },
    permissionRequestSettled: (runtime, action: PayloadAction<AlertPermission>) => {
      runtime.alertPermission = action.payload;
      runtime.wasPermissionRequestDenied = action.payload === 'denied';
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clockSynced, (runtime, action) => {
      runtime.today = toDateKey(action.payload.now);
    });
    builder.addCase(stateReplaced, (runtime) => {
      runtime.wasPermissionRequestDenied = false;
    });
  },
});

export const { writeSettled, permissionChecked, permissionRequestSettled } = runtimeSlice.actions;
