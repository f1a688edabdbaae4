import type { ComponentType } from 'react';
import type { TimeOfDay } from '../utils/dates';
import type { ScheduledAlert, Settings } from './entities';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertRequest extends Pick<ScheduledAlert, 'kind' | 'fireAt' | 'sessionId'> {
  style: Settings['style'];
  title: string;
  body: string;
}

export interface AlertScheduler {
  /** Reads the permission without prompting. */
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /**
   * Resolves to the osNotificationId. A `start` alert fires once, at `fireAt`. A `free` alert
   * repeats daily at the local time of `fireAt`.
   */
  schedule(request: AlertRequest): Promise<string>;
  cancel(osNotificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once per tapped alert, including the tap that launched the app. `sessionId` is
   * null for a `free` alert. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (sessionId: string | null) => void): () => void;
}

export interface ShareSheet {
  /** Rejects if the sheet cannot open. On iOS the promise may never settle. */
  shareText(message: string): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Writes `text` to the cache as `fileName` and opens the share sheet for that file. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every file that `shareFile` wrote. */
  deleteExportedFiles(): Promise<void>;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface DeviceSystem {
  openSettings(): Promise<void>;
  /** Returns the IANA zone from the operating system, bypassing the JavaScript engine's cache. */
  getTimeZone(): string | null;
  reloadApp(): Promise<void>;
}

/** The picker is open while it is mounted. */
export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  onClose: () => void;
}

/** Everything that only a phone provides. The entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  alertScheduler: AlertScheduler;
  shareSheet: ShareSheet;
  backupFiles: BackupFiles;
  haptics: Haptics;
  system: DeviceSystem;
  TimePicker: ComponentType<TimePickerProps>;
}
