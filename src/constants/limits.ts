export interface IntegerRange {
  min: number;
  max: number;
}

export const TARGET_MINUTES_RANGE: IntegerRange = { min: 5, max: 300 };
export const RECORDED_MINUTES_RANGE: IntegerRange = { min: 1, max: 360 };
export const MAX_RUN_SEC = RECORDED_MINUTES_RANGE.max * 60;

/** Text lengths are counted in code points. */
export const MAX_SUBJECT_LENGTH = 20;
export const MAX_LABEL_LENGTH = 30;

/** Applies to the sessions of one date and to the templates of one weekday. */
export const MAX_SESSIONS_PER_DAY = 50;

/** Sessions and start alerts exist up to this many days after today. */
export const LOOKAHEAD_DAYS = 7;

export const MAX_BACKUP_MB = 50;
