import range from 'lodash/range';
import moment, { type Moment } from 'moment';

/** A local date as `YYYY-MM-DD`. Keys sort and compare as strings. */
export type DateKey = string;
/** A local month as `YYYY-MM`. */
export type MonthKey = string;
/** A local time as `HH:mm`. */
export type TimeOfDay = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const DATE_FORMAT = 'YYYY-MM-DD';

/** Passes numeric parts to moment, which is several times faster than its format parser. */
export function parseDateKey(date: DateKey): Moment {
  return moment([Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, getDayOfMonth(date)]);
}

/** Avoids moment because a restore calls this once per session. */
export function isDateKey(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === getDayOfMonth(text);
}

export function toDateKey(timestamp: number): DateKey {
  return moment(timestamp).format(DATE_FORMAT);
}

export function toTimeOfDay(timestamp: number): TimeOfDay {
  return moment(timestamp).format('HH:mm');
}

export function toTimestamp(date: DateKey, time: TimeOfDay): number {
  const [hour, minute] = time.split(':').map(Number);
  return parseDateKey(date).set({ hour, minute }).valueOf();
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getWeekday(date: DateKey): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function isSameYear(first: DateKey, second: DateKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return parseDateKey(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return parseDateKey(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

/** Returns every date in [`firstDate`, `lastDate`]. */
export function listDates(firstDate: DateKey, lastDate: DateKey): DateKey[] {
  const dayCount = parseDateKey(lastDate).diff(parseDateKey(firstDate), 'days') + 1;
  return range(0, dayCount, 1).map((offset) => addDays(firstDate, offset));
}

export function listMonthDates(month: MonthKey): DateKey[] {
  const dayCount = parseDateKey(`${month}-01`).daysInMonth();
  return range(1, dayCount + 1).map((day) => `${month}-${String(day).padStart(2, '0')}`);
}
