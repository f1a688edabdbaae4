import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { Session } from '../types/entities';
import type { MonthPartition } from '../types/state';
import { addDays, type DateKey, listDates } from '../utils/dates';
import { listUnskippedSessions } from './dayRecords';

/** Totals of one date's unskipped sessions. They do not depend on today, so they can be cached. */
export interface DaySummary {
  date: DateKey;
  sessionCount: number;
  doneCount: number;
  scoreSum: number;
  actualSec: number;
  targetMin: number;
}

export interface Streaks {
  current: number;
  best: number;
}

export interface CumulativeStatistics {
  firstStudyDate: DateKey | null;
  sessionCount: number;
  doneCount: number;
  actualSec: number;
  averageScore: number | null;
}

export interface MonthStatistics {
  studiedDayCount: number;
  averageDayScore: number | null;
  actualSec: number;
}

export interface TrendPoint {
  date: DateKey;
  score: number | null;
}

function computeRoundedMean(total: number, count: number): number | null {
  return count === 0 ? null : Math.round(total / count);
}

export function summarizeDay(date: DateKey, unskippedSessions: Session[]): DaySummary {
  const doneSessions = unskippedSessions.filter((session) => session.status === 'done');
  return {
    date,
    sessionCount: unskippedSessions.length,
    doneCount: doneSessions.length,
    scoreSum: sumBy(doneSessions, (session) => session.score),
    actualSec: sumBy(doneSessions, (session) => session.actualSec),
    targetMin: sumBy(unskippedSessions, (session) => session.targetMin),
  };
}

/** Returns the summaries of the dates that have unskipped sessions, in ascending date order. */
export function summarizeMonth(partition: MonthPartition): DaySummary[] {
  return Object.entries(partition)
    .map(([date, day]) => summarizeDay(date, listUnskippedSessions(day)))
    .filter((summary) => summary.sessionCount > 0)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Unfinished sessions count as 0 on a past date and are left out today. */
export function computeDayScore(summary: DaySummary, today: DateKey): number | null {
  if (summary.date > today) return null;
  const count = summary.date === today ? summary.doneCount : summary.sessionCount;
  return computeRoundedMean(summary.scoreSum, count);
}

/** `summaries` are in ascending order and omit unscheduled dates, which do not affect a streak. */
export function computeStreaks(summaries: DaySummary[], today: DateKey): Streaks {
  let current = 0;
  let best = 0;
  for (const { date, doneCount } of summaries) {
    if (doneCount > 0) current += 1;
    else if (date < today) current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

export function computeCumulativeStatistics(summaries: DaySummary[]): CumulativeStatistics {
  const doneCount = sumBy(summaries, (summary) => summary.doneCount);
  const scoreSum = sumBy(summaries, (summary) => summary.scoreSum);
  return {
    firstStudyDate: summaries.find((summary) => summary.doneCount > 0)?.date ?? null,
    sessionCount: sumBy(summaries, (summary) => summary.sessionCount),
    doneCount,
    actualSec: sumBy(summaries, (summary) => summary.actualSec),
    averageScore: computeRoundedMean(scoreSum, doneCount),
  };
}

export function computeMonthStatistics(summaries: DaySummary[], today: DateKey): MonthStatistics {
  const dayScores = summaries.flatMap((summary) => computeDayScore(summary, today) ?? []);
  return {
    studiedDayCount: summaries.filter((summary) => summary.doneCount > 0).length,
    averageDayScore: computeRoundedMean(sum(dayScores), dayScores.length),
    actualSec: sumBy(summaries, (summary) => summary.actualSec),
  };
}

/** Returns one point for each of the `dayCount` dates that end at `today`, as `summaries` do. */
export function computeTrend(
  summaries: DaySummary[],
  today: DateKey,
  dayCount: number,
): TrendPoint[] {
  const recentSummaries = summaries.slice(-dayCount);
  return listDates(addDays(today, 1 - dayCount), today).map((date) => {
    const summary = recentSummaries.find((candidate) => candidate.date === date);
    return { date, score: summary ? computeDayScore(summary, today) : null };
  });
}
