import type { DateKey, MonthKey, Weekday } from '../utils/dates';
import type {
  DayOverride,
  DoneSession,
  ScheduledAlert,
  Session,
  Settings,
  Subject,
  Template,
} from './entities';

export interface DayRecord {
  /** In ascending `sortIndex` order. */
  sessions: Session[];
  overrides: DayOverride[];
}

/** The unit of storage: one row per month. Dates without sessions have no entry. */
export type MonthPartition = Record<DateKey, DayRecord>;

export interface StudyState {
  subjects: Subject[];
  templates: Template[];
  months: Record<MonthKey, MonthPartition>;
  /** Every date up to this one has had its sessions generated. Null before the first template. */
  generatedThrough: DateKey | null;
}

export interface PersistedState {
  study: StudyState;
  settings: Settings;
  scheduledAlerts: ScheduledAlert[];
}

/** Locates a session without a scan of every month. */
export type SessionKey = Pick<Session, 'date' | 'id'>;

export type SessionDetails = Pick<Session, 'subjectName' | 'label' | 'targetMin' | 'startTime'>;

export type SessionEdit = SessionKey & { now: number };

/** `subjectId` is used only if `details.subjectName` is a new subject. */
export type DetailsEdit = SessionEdit & { details: SessionDetails; subjectId: string };

export type SessionResult = Pick<DoneSession, 'actualSec' | 'emoticon'>;

export interface TemplateDetails extends SessionDetails {
  id: string;
  weekdays: Weekday[];
  active: boolean;
}
