import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_STATE } from '../domain/initialState';
import type { ScheduledAlert } from '../types/entities';
import { stateReplaced } from './sharedActions';

export const scheduledAlertsSlice = createSlice({
  name: 'scheduledAlerts',
  initialState: INITIAL_STATE.scheduledAlerts,
  reducers: {
    alertsScheduled: (_, action: PayloadAction<ScheduledAlert[]>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(stateReplaced, (_, action) => action.payload.scheduledAlerts);
  },
});

export const { alertsScheduled } = scheduledAlertsSlice.actions;
