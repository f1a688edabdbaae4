import { MAX_BACKUP_MB } from '../constants/limits';
import type { AlertSwitch } from '../domain/alerts';
import {
  type BackupParseResult,
  convertBackupToState,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '../domain/backup';
import { INITIAL_STATE } from '../domain/initialState';
import type { Backup } from '../types/backup';
import type { AppThunk } from './rootReducer';
import { permissionRequestSettled } from './runtimeSlice';
import { alertSwitchChanged } from './settingsSlice';
import { clockSynced, stateReplaced } from './sharedActions';

const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

/** Writes every unsaved change. Resolves to true if storage then holds the current state. */
export function flushState(): AppThunk<boolean> {
  return async (_dispatch, getState, { flushWrites }) => {
    await flushWrites();
    return !getState().runtime.hasWriteFailed;
  };
}

/** Resolves to true if permission is granted. A rejected request counts as denied. */
export function requestAlertPermission(): AppThunk<boolean> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.alertScheduler
      .requestPermission()
      .catch(() => 'denied' as const);
    dispatch(permissionRequestSettled(permission));
    return permission === 'granted';
  };
}

export function changeAlertSwitch(name: AlertSwitch, isOn: boolean): AppThunk {
  return async (dispatch) => {
    const isAllowed = !isOn || (await dispatch(requestAlertPermission()));
    if (isAllowed) dispatch(alertSwitchChanged({ name, isOn }));
  };
}

export function exportBackup(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const now = Date.now();
    await services.backupFiles.shareFile(getBackupFileName(now), serializeBackup(getState(), now));
  };
}

/** Picks and validates a file without changing state. Resolves to null if the picker is dismissed. */
export function pickBackup(): AppThunk<BackupParseResult | null> {
  return async (_dispatch, _getState, { services }) => {
    const file = await services.backupFiles.pickFile();
    if (file === null) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: { code: 'tooLarge' } };
    // Some Android document providers report no size.
    const text = await file.readText();
    return text.length > MAX_BACKUP_BYTES ? { error: { code: 'tooLarge' } } : parseBackup(text);
  };
}

/** Resolves to true once the restored state is in storage. */
export function restoreBackup(backup: Backup): AppThunk<boolean> {
  return (dispatch) => {
    dispatch(stateReplaced(convertBackupToState(backup)));
    dispatch(clockSynced());
    return dispatch(flushState());
  };
}

/** Rejects if a storage row or an exported file remains. The alert listener cancels the alerts. */
export function resetAllData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(stateReplaced(INITIAL_STATE));
    const isStored = await dispatch(flushState());
    await services.backupFiles.deleteExportedFiles();
    if (!isStored) throw new Error('Reset did not remove the storage rows: hasWriteFailed=true');
  };
}
