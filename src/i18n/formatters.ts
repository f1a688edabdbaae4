import type { TFunction } from 'i18next';
import { localeData } from 'moment';
import 'moment/locale/ko';
import {
  type DateKey,
  getMonthKey,
  isSameYear,
  type MonthKey,
  parseDateKey,
  type Weekday,
} from '../utils/dates';

type DateFormat = 'long' | 'medium' | 'short' | 'share' | 'range';

/** Sets the locale per call, because importing a moment locale changes the global one. */
function formatWithPattern(t: TFunction, date: DateKey, pattern: string): string {
  return parseDateKey(date).locale(t('dateFormats.locale')).format(pattern);
}

/** Includes the year if it differs from the year of `today`. */
export function formatDate(
  t: TFunction,
  date: DateKey,
  { format, today }: { format: DateFormat; today: DateKey },
): string {
  const group = isSameYear(date, today) ? 'currentYear' : 'otherYear';
  return formatWithPattern(t, date, t(`dateFormats.${group}.${format}`));
}

export function formatDateRange(t: TFunction, firstDate: DateKey, today: DateKey): string {
  const end =
    getMonthKey(firstDate) === getMonthKey(today)
      ? formatWithPattern(t, today, t('dateFormats.dayOfMonth'))
      : formatDate(t, today, { format: 'range', today });
  return `${formatDate(t, firstDate, { format: 'range', today })} – ${end}`;
}

export function formatMonth(t: TFunction, month: MonthKey): string {
  return formatWithPattern(t, `${month}-01`, t('dateFormats.month'));
}

export function formatWeekday(t: TFunction, weekday: Weekday, width: 'long' | 'short'): string {
  const locale = localeData(t('dateFormats.locale'));
  return (width === 'long' ? locale.weekdays() : locale.weekdaysShort())[weekday] ?? '';
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatOptionalNumber(value: number | null): string {
  return value === null ? '–' : String(value);
}

/** Formats as "45 s", "54 min", "2 h" or "2 h 40 min", rounding down. */
export function formatDuration(t: TFunction, totalSec: number): string {
  if (totalSec > 0 && totalSec < 60) return t('units.seconds', { seconds: totalSec });
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  if (hours === 0) return t('units.minutes', { minutes });
  if (minutes === 0) return t('units.hours', { hours });
  return `${t('units.hours', { hours })} ${t('units.minutes', { minutes })}`;
}

/** Formats as "24 / 30 min", or as "45 s / 30 min" below one minute. */
export function formatTimeProgress(
  t: TFunction,
  { actualSec, targetMin }: { actualSec: number; targetMin: number },
): string {
  const actual = actualSec < 60 ? formatDuration(t, actualSec) : Math.floor(actualSec / 60);
  return `${actual} / ${t('units.minutes', { minutes: targetMin })}`;
}

/** Formats as `mm:ss`, or as `h:mm:ss` from one hour. */
export function formatElapsedTime(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60).padStart(2, '0');
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}
