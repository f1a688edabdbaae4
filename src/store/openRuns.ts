import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RunningSession } from '../types/entities';
import type { MonthPartition, StudyState } from '../types/state';

const listMonthOpenRuns = weakMapMemoize((partition: MonthPartition) =>
  Object.values(partition).flatMap((day) =>
    day.sessions.filter((session) => session.status === 'running'),
  ),
);

/** Returns the active and paused runs of every date. Only changed months are scanned. */
export function listOpenRuns(months: StudyState['months']): RunningSession[] {
  return Object.values(months).flatMap((partition) => listMonthOpenRuns(partition));
}
