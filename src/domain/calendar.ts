import chunk from 'lodash/chunk';
import type { Settings } from '../types/entities';
import type { StudyState } from '../types/state';
import {
  type DateKey,
  getWeekday,
  listMonthDates,
  type MonthKey,
  type Weekday,
  WEEKDAYS,
  WEEKDAYS_FROM_MONDAY,
} from '../utils/dates';
import { getDay, listUnskippedSessions } from './dayRecords';
import { isScheduledOn } from './sessionGeneration';
import { computeDayScore, summarizeDay } from './statistics';

export interface CalendarDay {
  date: DateKey;
  score: number | null;
  hasSessions: boolean;
}

/** Seven entries. Null pads the dates that belong to an adjacent month. */
export type CalendarWeek = (CalendarDay | null)[];

export function listWeekdays(weekStart: Settings['weekStart']): readonly Weekday[] {
  return weekStart === 0 ? WEEKDAYS : WEEKDAYS_FROM_MONDAY;
}

function buildCalendarDay(study: StudyState, date: DateKey, today: DateKey): CalendarDay {
  const day = getDay(study, date);
  const sessions = listUnskippedSessions(day);
  const isUngenerated = date > today && day.sessions.length === 0;
  return {
    date,
    score: computeDayScore(summarizeDay(date, sessions), today),
    hasSessions: isUngenerated
      ? study.templates.some((template) => isScheduledOn(template, date))
      : sessions.length > 0,
  };
}

export function buildCalendarWeeks(
  study: StudyState,
  options: { month: MonthKey; today: DateKey; weekStart: Settings['weekStart'] },
): CalendarWeek[] {
  const { month, today, weekStart } = options;
  const days = listMonthDates(month).map((date) => buildCalendarDay(study, date, today));
  const leadingCount = listWeekdays(weekStart).indexOf(getWeekday(`${month}-01`));
  const cellCount = Math.ceil((leadingCount + days.length) / 7) * 7;
  const cells = Array.from({ length: cellCount }, (_, index) => days[index - leadingCount] ?? null);
  return chunk(cells, 7);
}
