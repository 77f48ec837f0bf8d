import { groups, sort, sum } from 'd3-array';

import { getLocalMonth, type LocalDate } from '../dates';
import { getFreeWindowStart } from '../freeLimits';
import type { WorkoutLog } from '../workout';

export interface LogHistory {
  /** Newest first. */
  visibleLogs: WorkoutLog[];
  /** The logs before the free window. */
  hiddenLogs: WorkoutLog[];
}

/** Applies the free window to the chronological `logs`. */
export function selectLogHistory(logs: WorkoutLog[], today: LocalDate, isPro: boolean): LogHistory {
  const windowStart = getFreeWindowStart(today);
  const isVisible = ({ localDate }: WorkoutLog): boolean => isPro || localDate >= windowStart;
  return {
    visibleLogs: logs.filter(isVisible).reverse(),
    hiddenLogs: logs.filter((log) => !isVisible(log)),
  };
}

/** Returns the months, as YYYY-MM, newest first. Logs keep their order within a month. */
export function groupLogsByMonth(logs: WorkoutLog[]): [localMonth: string, logs: WorkoutLog[]][] {
  const months = groups(logs, ({ localDate }) => getLocalMonth(localDate));
  return sort(months, ([localMonth]) => localMonth).reverse();
}

/** Sums the sets that were done. Volume is reps × load. */
export function calculateLogTotals(log: WorkoutLog): { repCount: number; volumeKg: number } {
  const doneSets = log.sets.filter(({ done }) => done);
  return {
    repCount: sum(doneSets, ({ reps }) => reps),
    volumeKg: sum(doneSets, ({ reps, loadKg }) => reps * loadKg),
  };
}
