import { getDailyBests, getLatestDailyBestValue } from '../dailyBests';
import { addDays, type LocalDate } from '../dates';
import { getFreeWindowStart } from '../freeLimits';
import type { Measurement } from '../measurement';
import { METRICS, type Metric } from '../metrics';
import { getMinValueSpan } from '../progress/valueAxis';
import { findCurrentRecord } from '../records';

const SPARKLINE_POINT_COUNT = 7;
const PRO_SPARKLINE_DAY_COUNT = 90;

export interface MetricSummary {
  /** The best of the latest date, as on the graph. */
  latestValue: number;
  record: Measurement;
  sparklineValues: number[];
}

/** Returns null for an empty `history`. The free window limits the sparkline only. */
export function summarizeMetric(
  history: readonly Measurement[],
  today: LocalDate,
  isPro: boolean,
): MetricSummary | null {
  const latestValue = getLatestDailyBestValue(history);
  const record = findCurrentRecord(history);
  if (latestValue === null || !record) return null;

  const windowStart = isPro
    ? addDays(today, 1 - PRO_SPARKLINE_DAY_COUNT)
    : getFreeWindowStart(today);
  const dailyBests = getDailyBests(history.filter(({ localDate }) => localDate >= windowStart));
  const sparklineValues = dailyBests.slice(-SPARKLINE_POINT_COUNT).map(({ value }) => value);
  return { latestValue, record, sparklineValues };
}

/** Spans at least half of the graph's minimum, so that noise does not fill the sparkline's height. */
export function getSparklineDomain(
  metric: Metric,
  values: readonly number[],
): [min: number, max: number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const missingSpan = Math.max(0, getMinValueSpan(metric) / 2 - (max - min));
  return [min - missingSpan / 2, max + missingSpan / 2];
}

/** Returns the first metric that the daily limit allows, or null when it allows none. */
export function findAvailableMetric(
  metricsMeasuredToday: readonly Metric[],
  isPro: boolean,
): Metric | null {
  return METRICS.find((metric) => isPro || !metricsMeasuredToday.includes(metric)) ?? null;
}
