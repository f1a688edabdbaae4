import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type AlertSwitch, setAlertSwitch } from '../domain/alerts';
import { INITIAL_STATE } from '../domain/initialState';
import type { Settings } from '../types/entities';
import { stateReplaced } from './sharedActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_STATE.settings,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Omit<Settings, AlertSwitch>>>) => {
      Object.assign(settings, action.payload);
    },
    alertSwitchChanged: (settings, action: PayloadAction<{ name: AlertSwitch; isOn: boolean }>) =>
      setAlertSwitch(settings, action.payload.name, action.payload.isOn),
  },
  extraReducers: (builder) => {
    builder.addCase(stateReplaced, (_, action) => action.payload.settings);
  },
});

export const { settingsChanged, alertSwitchChanged } = settingsSlice.actions;
