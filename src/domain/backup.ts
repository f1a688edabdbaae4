import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import * as v from 'valibot';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupError,
  BackupHeaderSchema,
  BackupSchema,
  STORAGE_DUMP_FORMAT,
} from '../types/backup';
import type { PersistedState, StudyState } from '../types/state';
import { getMonthKey, toDateKey } from '../utils/dates';
import { findIntegrityError } from './backupIntegrity';
import { listDays } from './dayRecords';

export type BackupParseResult = { backup: Backup; error?: never } | { error: BackupError };

export function getBackupFileName(now: number): string {
  return `gongbu-dojang-${toDateKey(now)}.json`;
}

/** Omits `scheduledAlerts`, whose ids are valid only on the phone that scheduled them. */
export function serializeBackup({ study, settings }: PersistedState, now: number): string {
  const days = listDays(study);
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now,
    generatedThrough: study.generatedThrough,
    settings,
    subjects: study.subjects,
    templates: study.templates,
    sessions: days.flatMap((day) => day.sessions),
    dayOverrides: days.flatMap((day) => day.overrides),
  };
  return JSON.stringify(backup);
}

function validateBackup(json: unknown): BackupParseResult {
  if (!v.is(BackupHeaderSchema, json)) return { error: { code: 'foreign' } };
  if (json.format === STORAGE_DUMP_FORMAT) return { error: { code: 'storageDump' } };
  if (typeof json.formatVersion === 'number' && json.formatVersion > BACKUP_FORMAT_VERSION) {
    return { error: { code: 'newerVersion' } };
  }
  const result = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!result.success) {
    return { error: { code: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' } };
  }
  const error = findIntegrityError(result.output);
  return error ? { error } : { backup: result.output };
}

export function parseBackup(fileText: string): BackupParseResult {
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { error: { code: text === '' || text.startsWith('{') ? 'truncated' : 'foreign' } };
  }
  return validateBackup(json);
}

export function convertBackupToState(backup: Backup): PersistedState {
  const { subjects, templates, generatedThrough, settings } = backup;
  const sessionsByDate = groupBy(backup.sessions, (session) => session.date);
  const overridesByDate = groupBy(backup.dayOverrides, (override) => override.date);
  const months: StudyState['months'] = {};
  for (const [date, sessions] of Object.entries(sessionsByDate)) {
    const partition = (months[getMonthKey(date)] ??= {});
    partition[date] = {
      sessions: sortBy(sessions, (session) => session.sortIndex),
      overrides: overridesByDate[date] ?? [],
    };
  }
  return {
    study: { subjects, templates, months, generatedThrough },
    settings,
    scheduledAlerts: [],
  };
}
