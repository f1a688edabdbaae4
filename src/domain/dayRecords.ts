import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { MAX_SESSIONS_PER_DAY } from '../constants/limits';
import type { Session } from '../types/entities';
import type { DayRecord, SessionEdit, SessionKey, StudyState } from '../types/state';
import { type DateKey, getMonthKey } from '../utils/dates';
import { removeOrphanedOverrides } from './dayOverrides';

const EMPTY_DAY: DayRecord = { sessions: [], overrides: [] };

export function getDay(study: StudyState, date: DateKey): DayRecord {
  return study.months[getMonthKey(date)]?.[date] ?? EMPTY_DAY;
}

export function findSession(study: StudyState, key: SessionKey): Session | undefined {
  return getDay(study, key.date).sessions.find((session) => session.id === key.id);
}

export function listDays(study: StudyState): DayRecord[] {
  return Object.values(study.months).flatMap((partition) => Object.values(partition));
}

export function listAllSessions(study: StudyState): Session[] {
  return listDays(study).flatMap((day) => day.sessions);
}

export function listStoredDatesFrom(study: StudyState, firstDate: DateKey): DateKey[] {
  return Object.entries(study.months)
    .filter(([month]) => month >= getMonthKey(firstDate))
    .flatMap(([, partition]) => Object.keys(partition))
    .filter((date) => date >= firstDate);
}

export function listUnskippedSessions(day: DayRecord): Session[] {
  return day.sessions.filter((session) => session.status !== 'skipped');
}

export function isDayFull(day: DayRecord): boolean {
  return day.sessions.length >= MAX_SESSIONS_PER_DAY;
}

export function appendSession(day: DayRecord, session: Session): DayRecord {
  const sortIndex = (day.sessions.at(-1)?.sortIndex ?? -1) + 1;
  return { ...day, sessions: [...day.sessions, { ...session, sortIndex }] };
}

/** Permutes the sessions in `orderedIds` among their own sort indexes. Others keep theirs. */
export function sortSessions(day: DayRecord, orderedIds: string[]): DayRecord {
  const movable = day.sessions.filter((session) => orderedIds.includes(session.id));
  const fixed = day.sessions.filter((session) => !orderedIds.includes(session.id));
  const moved = sortBy(movable, (session) => orderedIds.indexOf(session.id)).map(
    (session, index) => {
      const { sortIndex } = movable[index] ?? session;
      return sortIndex === session.sortIndex ? session : { ...session, sortIndex };
    },
  );
  return { ...day, sessions: sortBy([...fixed, ...moved], (session) => session.sortIndex) };
}

/**
 * Replaces the record of `date` with the result of `update`. Unchanged months keep their object
 * identity, which is how storage and selectors detect that they need no work.
 */
export function updateDay(
  study: StudyState,
  date: DateKey,
  update: (day: DayRecord) => DayRecord,
): StudyState {
  const previousDay = getDay(study, date);
  const day = update(previousDay);
  if (isEqual(day, previousDay)) return study;

  const month = getMonthKey(date);
  const partition = { ...study.months[month], [date]: day };
  if (day.sessions.length === 0) delete partition[date];
  const months = { ...study.months, [month]: partition };
  if (Object.keys(partition).length === 0) delete months[month];
  return { ...study, months };
}

export function omitSession(study: StudyState, { date, id }: SessionKey): StudyState {
  return updateDay(study, date, (day) =>
    removeOrphanedOverrides({
      ...day,
      sessions: day.sessions.filter((session) => session.id !== id),
    }),
  );
}

/** Replaces one session with the result of `update`, and sets `updatedAt` if it changed. */
export function updateSession(
  study: StudyState,
  { date, id, now }: SessionEdit,
  update: (session: Session) => Session,
): StudyState {
  return updateDay(study, date, (day) => ({
    ...day,
    sessions: day.sessions.map((session) => {
      const updated = session.id === id ? update(session) : session;
      return isEqual(updated, session) ? session : { ...updated, updatedAt: now };
    }),
  }));
}
