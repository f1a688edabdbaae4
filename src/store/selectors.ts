import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { buildCalendarWeeks } from '../domain/calendar';
import { getDay, listUnskippedSessions } from '../domain/dayRecords';
import { listLookaheadDates, listProjectedSessions } from '../domain/sessionGeneration';
import {
  computeCumulativeStatistics,
  computeMonthStatistics,
  computeStreaks,
  computeTrend,
  summarizeMonth,
} from '../domain/statistics';
import { isTimerActive } from '../domain/timer';
import type { RunningSession, Session } from '../types/entities';
import type { MonthPartition, StudyState } from '../types/state';
import { type DateKey, getMonthKey, type MonthKey } from '../utils/dates';
import { listOpenRuns } from './openRuns';
import type { RootState } from './rootReducer';

const EMPTY_PARTITION: MonthPartition = {};

// Both caches are keyed by object identity, so an edit recomputes only its own day and month.
const summarizeMonthCached = weakMapMemoize(summarizeMonth);
const listUnskippedSessionsCached = weakMapMemoize(listUnskippedSessions);

const selectStudy = (state: RootState): StudyState => state.study;
const selectMonths = (state: RootState): StudyState['months'] => state.study.months;
const selectMonthPartition = (state: RootState, month: MonthKey): MonthPartition =>
  state.study.months[month] ?? EMPTY_PARTITION;

export const selectToday = (state: RootState): DateKey => state.runtime.today;

export const selectUnskippedSessions = (state: RootState, date: DateKey): Session[] =>
  listUnskippedSessionsCached(getDay(state.study, date));

export const selectProjectedSessions = createSelector(
  [selectStudy, (_: RootState, date: DateKey) => date, selectToday],
  listProjectedSessions,
);

/** Returns the first date after today that has an unskipped session, within LOOKAHEAD_DAYS. */
export const selectNextSessionDate = createSelector([selectStudy, selectToday], (study, today) =>
  listLookaheadDates(today).find(
    (date) => date > today && listUnskippedSessions(getDay(study, date)).length > 0,
  ),
);

const selectOpenRuns = createSelector([selectMonths], listOpenRuns);

export const selectActiveRun = (state: RootState): RunningSession | undefined =>
  selectOpenRuns(state).find(isTimerActive);

export const selectOpenRunsOfOtherDates = createSelector(
  [selectOpenRuns, selectToday],
  (runs, today) => runs.filter((run) => run.date !== today),
);

/** Returns the current month's dates up to today that have unskipped sessions, newest first. */
export const selectElapsedMonthDays = createSelector(
  [(state: RootState) => selectMonthPartition(state, getMonthKey(selectToday(state))), selectToday],
  (partition, today) =>
    Object.entries(partition)
      .map(([date, day]) => ({ date, sessions: listUnskippedSessionsCached(day) }))
      .filter(({ date, sessions }) => date <= today && sessions.length > 0)
      .sort((first, second) => (first.date < second.date ? 1 : -1)),
);

const selectElapsedDaySummaries = createSelector([selectMonths, selectToday], (months, today) =>
  Object.keys(months)
    .sort()
    .flatMap((month) => summarizeMonthCached(months[month] ?? EMPTY_PARTITION))
    .filter((summary) => summary.date <= today),
);

export const selectStreaks = createSelector(
  [selectElapsedDaySummaries, selectToday],
  computeStreaks,
);

export const selectCumulativeStatistics = createSelector(
  [selectElapsedDaySummaries],
  computeCumulativeStatistics,
);

export const selectTrend = createSelector(
  [selectElapsedDaySummaries, selectToday, (state: RootState) => state.settings.trendRange],
  computeTrend,
);

export const selectMonthStatistics = createSelector(
  [selectMonthPartition, selectToday],
  (partition, today) => computeMonthStatistics(summarizeMonthCached(partition), today),
);

export const selectCalendarWeeks = createSelector(
  [
    selectStudy,
    (_: RootState, month: MonthKey) => month,
    selectToday,
    (state: RootState) => state.settings.weekStart,
  ],
  (study, month, today, weekStart) => buildCalendarWeeks(study, { month, today, weekStart }),
);
