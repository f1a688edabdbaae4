import * as v from 'valibot';
import {
  DateKeySchema,
  type DayOverride,
  ScheduledAlertSchema,
  type Session,
  SettingsSchema,
  SubjectSchema,
  TemplateSchema,
} from '../../types/entities';
import type { MonthPartition } from '../../types/state';
import type { MonthKey } from '../../utils/dates';

export const SCHEMA_VERSION = 1;
export const KEY_PREFIX = 'gongbu-dojang:';
export const ROOT_KEY = `${KEY_PREFIX}root`;

const VersionSchema = v.object({ schemaVersion: v.number() });

const RootRowSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  revision: v.pipe(v.number(), v.integer()),
  partitionKeys: v.record(v.string(), v.string()),
  generatedThrough: v.nullable(DateKeySchema),
  subjects: v.array(SubjectSchema),
  templates: v.array(TemplateSchema),
  settings: SettingsSchema,
  scheduledAlerts: v.array(ScheduledAlertSchema),
});

/** Checks the structure only: validating each session would make launch time grow with history. */
const MonthPartitionSchema = v.record(
  v.string(),
  v.object({
    sessions: v.custom<Session[]>(Array.isArray),
    overrides: v.custom<DayOverride[]>(Array.isArray),
  }),
);

export type RootRow = v.InferOutput<typeof RootRowSchema>;

export class UnsupportedVersionError extends Error {}

export function getPartitionKey(month: MonthKey, revision: number): string {
  return `${KEY_PREFIX}month:${month}:${revision}`;
}

export function parseRootRow(text: string): RootRow {
  const json: unknown = JSON.parse(text);
  const { schemaVersion } = v.parse(VersionSchema, json);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedVersionError(
      `Unsupported schema version: schemaVersion=${schemaVersion}, maximum=${SCHEMA_VERSION}`,
    );
  }
  return v.parse(RootRowSchema, json);
}

export function parseMonthPartition(text: string): MonthPartition {
  return v.parse(MonthPartitionSchema, JSON.parse(text));
}
