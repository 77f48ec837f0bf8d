import { max } from 'd3-array';

import { toDayIndex, type LocalDate } from './dates';
import { getMeasurementValue, type Measurement } from './measurement';
import { isBetterValue } from './metrics';

export interface DailyBest {
  localDate: LocalDate;
  dayIndex: number;
  value: number;
  measurement: Measurement;
}

/**
 * Returns the best measurement of each local date, ordered by date. `history` holds one metric's
 * measurements in chronological order, so the earlier attempt wins a tie.
 */
export function getDailyBests(history: readonly Measurement[]): DailyBest[] {
  const bestByDate = new Map<LocalDate, Measurement>();
  for (const measurement of history) {
    const best = bestByDate.get(measurement.localDate);
    const value = getMeasurementValue(measurement);
    if (!best || isBetterValue(measurement.metric, value, getMeasurementValue(best))) {
      bestByDate.set(measurement.localDate, measurement);
    }
  }
  return Array.from(bestByDate, ([localDate, measurement]) => ({
    localDate,
    dayIndex: toDayIndex(localDate),
    value: getMeasurementValue(measurement),
    measurement,
  })).sort((first, second) => first.dayIndex - second.dayIndex);
}

/** Returns the best value of the latest local date, or null for an empty `history`. */
export function getLatestDailyBestValue(history: readonly Measurement[]): number | null {
  const latestDate = max(history, ({ localDate }) => localDate);
  const [dailyBest] = getDailyBests(history.filter(({ localDate }) => localDate === latestDate));
  return dailyBest?.value ?? null;
}
