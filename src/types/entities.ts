import * as v from 'valibot';
import {
  type IntegerRange,
  MAX_LABEL_LENGTH,
  MAX_RUN_SEC,
  MAX_SUBJECT_LENGTH,
  TARGET_MINUTES_RANGE,
} from '../constants/limits';
import { isDateKey, WEEKDAYS } from '../utils/dates';
import { countCodePoints, normalizeText } from '../utils/text';

export const EMOTICONS = ['tired', 'neutral', 'happy'] as const;
export const TREND_RANGES = [7, 14, 28] as const;
export const OVERRIDABLE_FIELDS = ['label', 'targetMin'] as const;

function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createTextSchema({ min, max }: IntegerRange): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.minLength(min),
    v.check((text) => countCodePoints(text) <= max),
  );
}

export const DateKeySchema = v.pipe(v.string(), v.check(isDateKey));
export const TimestampSchema = createIntegerSchema({ min: 0, max: Date.UTC(9999, 0) });
const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
const NonNegativeIntegerSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
const TimeOfDaySchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
const SubjectNameSchema = createTextSchema({ min: 1, max: MAX_SUBJECT_LENGTH });
const LabelSchema = createTextSchema({ min: 0, max: MAX_LABEL_LENGTH });
const TargetMinSchema = createIntegerSchema(TARGET_MINUTES_RANGE);

export const SubjectSchema = v.object({
  id: IdSchema,
  name: SubjectNameSchema,
  createdAt: TimestampSchema,
});

export const TemplateSchema = v.object({
  id: IdSchema,
  subjectId: IdSchema,
  label: LabelSchema,
  targetMin: TargetMinSchema,
  startTime: v.nullable(TimeOfDaySchema),
  weekdays: v.pipe(
    v.array(v.picklist(WEEKDAYS)),
    v.nonEmpty(),
    v.check((weekdays) => new Set(weekdays).size === weekdays.length),
  ),
  sortIndexByWeekday: v.record(v.pipe(v.string(), v.regex(/^[0-6]$/)), NonNegativeIntegerSchema),
  active: v.boolean(),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

const unstartedSessionEntries = {
  id: IdSchema,
  date: DateKeySchema,
  templateId: v.nullable(IdSchema),
  subjectName: SubjectNameSchema,
  label: LabelSchema,
  targetMin: TargetMinSchema,
  startTime: v.nullable(TimeOfDaySchema),
  sortIndex: NonNegativeIntegerSchema,
  startedAt: v.null(),
  pausedAt: v.null(),
  pausedMs: NonNegativeIntegerSchema,
  actualSec: v.literal(0),
  emoticon: v.null(),
  rated: v.literal(false),
  score: v.null(),
  isOneOff: v.boolean(),
  updatedAt: TimestampSchema,
};

/** A paused session has `status: 'running'` and a non-null `pausedAt`. */
const RunningSessionSchema = v.object({
  ...unstartedSessionEntries,
  status: v.literal('running'),
  startedAt: TimestampSchema,
  pausedAt: v.nullable(TimestampSchema),
});

const DoneSessionSchema = v.object({
  ...unstartedSessionEntries,
  status: v.literal('done'),
  startedAt: v.nullable(TimestampSchema),
  actualSec: createIntegerSchema({ min: 1, max: MAX_RUN_SEC }),
  emoticon: v.nullable(v.picklist(EMOTICONS)),
  rated: v.boolean(),
  score: createIntegerSchema({ min: 0, max: 100 }),
});

export const SessionSchema = v.variant('status', [
  DoneSessionSchema,
  RunningSessionSchema,
  v.object({ ...unstartedSessionEntries, status: v.picklist(['pending', 'skipped']) }),
]);

const dayOverrideEntries = { id: IdSchema, date: DateKeySchema, templateId: IdSchema };

export const DayOverrideSchema = v.variant('kind', [
  v.object({ ...dayOverrideEntries, kind: v.picklist(['skip', 'order']) }),
  v.object({
    ...dayOverrideEntries,
    kind: v.literal('edit'),
    field: v.picklist(OVERRIDABLE_FIELDS),
  }),
]);

export const SettingsSchema = v.object({
  notifyAll: v.boolean(),
  notifyStart: v.boolean(),
  notifyFree: v.boolean(),
  freeTime: TimeOfDaySchema,
  style: v.picklist(['banner', 'vibrate']),
  weekStart: v.picklist([0, 1]),
  trendRange: v.picklist(TREND_RANGES),
});

export const ScheduledAlertSchema = v.object({
  id: v.string(),
  sessionId: v.nullable(IdSchema),
  kind: v.picklist(['start', 'free']),
  fireAt: TimestampSchema,
  osNotificationId: v.string(),
});

export type Emoticon = (typeof EMOTICONS)[number];
export type TrendRange = (typeof TREND_RANGES)[number];
export type OverridableField = (typeof OVERRIDABLE_FIELDS)[number];
export type Subject = v.InferOutput<typeof SubjectSchema>;
export type Template = v.InferOutput<typeof TemplateSchema>;
export type Session = v.InferOutput<typeof SessionSchema>;
export type RunningSession = v.InferOutput<typeof RunningSessionSchema>;
export type DoneSession = v.InferOutput<typeof DoneSessionSchema>;
export type DayOverride = v.InferOutput<typeof DayOverrideSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type ScheduledAlert = v.InferOutput<typeof ScheduledAlertSchema>;
