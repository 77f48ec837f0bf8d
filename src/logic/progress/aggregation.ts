import type { DailyBest } from '../dailyBests';
import { getLocalMonth } from '../dates';
import { compareByMeasuredAt } from '../measurement';
import { isBetterValue } from '../metrics';

export type Aggregation = 'day' | 'week' | 'month';

/** Up to this many points are legible on an axis of any length. */
const MAX_SPARSE_POINT_COUNT = 20;
const MAX_DAILY_AXIS_DAY_COUNT = 100;
const MAX_WEEKLY_AXIS_DAY_COUNT = 400;
/** Day index 0 is a Thursday, and weeks start on Monday. */
const EPOCH_WEEKDAY_OFFSET = 3;

export function selectAggregation(axisDayCount: number, dailyBestCount: number): Aggregation {
  if (axisDayCount <= MAX_DAILY_AXIS_DAY_COUNT) return 'day';
  if (dailyBestCount <= MAX_SPARSE_POINT_COUNT) return 'day';
  return axisDayCount <= MAX_WEEKLY_AXIS_DAY_COUNT ? 'week' : 'month';
}

function getBucketKey(dailyBest: DailyBest, aggregation: Aggregation): number | string {
  switch (aggregation) {
    case 'day':
      return dailyBest.dayIndex;
    case 'week':
      return Math.floor((dailyBest.dayIndex + EPOCH_WEEKDAY_OFFSET) / 7);
    case 'month':
      return getLocalMonth(dailyBest.localDate);
  }
}

/** The earlier measurement wins a tie, as for `isPR`, so a bucket never loses the current record. */
function isBetterDailyBest(candidate: DailyBest, best: DailyBest): boolean {
  return candidate.value === best.value
    ? compareByMeasuredAt(candidate.measurement, best.measurement) < 0
    : isBetterValue(candidate.measurement.metric, candidate.value, best.value);
}

/** Returns the best of each day, week or month. Each keeps the date on which it was measured. */
export function aggregateDailyBests(
  dailyBests: readonly DailyBest[],
  aggregation: Aggregation,
): DailyBest[] {
  const bestByBucket = new Map<number | string, DailyBest>();
  for (const dailyBest of dailyBests) {
    const bucketKey = getBucketKey(dailyBest, aggregation);
    const best = bestByBucket.get(bucketKey);
    if (!best || isBetterDailyBest(dailyBest, best)) bestByBucket.set(bucketKey, dailyBest);
  }
  return [...bestByBucket.values()];
}
