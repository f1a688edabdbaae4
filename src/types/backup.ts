import * as v from 'valibot';
import {
  DateKeySchema,
  DayOverrideSchema,
  SessionSchema,
  SettingsSchema,
  SubjectSchema,
  TemplateSchema,
  TimestampSchema,
} from './entities';

export const BACKUP_FORMAT = 'gongbu-dojang-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** Marks the raw storage rows that the recovery screen exports when they cannot be loaded. */
export const STORAGE_DUMP_FORMAT = 'gongbu-dojang-storage-dump';

export const BackupHeaderSchema = v.object({
  format: v.picklist([BACKUP_FORMAT, STORAGE_DUMP_FORMAT]),
  formatVersion: v.optional(v.unknown()),
});

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  exportedAt: TimestampSchema,
  generatedThrough: v.nullable(DateKeySchema),
  settings: SettingsSchema,
  subjects: v.array(SubjectSchema),
  templates: v.array(TemplateSchema),
  sessions: v.array(SessionSchema),
  dayOverrides: v.array(DayOverrideSchema),
});

export type Backup = v.InferOutput<typeof BackupSchema>;

export interface BackupError {
  code:
    | 'tooLarge'
    | 'truncated'
    | 'foreign'
    | 'storageDump'
    | 'newerVersion'
    | 'invalidValue'
    | 'duplicate'
    | 'tooManySessions';
  /** The location of the rejected value, such as `sessions.3.date`. */
  path?: string;
}
