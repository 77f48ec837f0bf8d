import { getDailyBests, type DailyBest } from '../dailyBests';
import { toDayIndex, type LocalDate } from '../dates';
import { getMeasurementValue, type Measurement } from '../measurement';
import type { Metric } from '../metrics';
import { findCurrentRecord } from '../records';
import { aggregateDailyBests, selectAggregation, type Aggregation } from './aggregation';
import { getPeriodStart, selectPeriodMeasurements, type Period } from './periods';
import { summarizeDailyBests, type PeriodSummary } from './periodSummary';

const MIN_AXIS_DAY_COUNT = 7;

export type DatedValue = Pick<DailyBest, 'dayIndex' | 'value'>;

export interface SeriesQuery {
  metric: Metric;
  period: Period;
  today: LocalDate;
}

/** What the graph shows, independent of its size. */
export interface ProgressSeries extends SeriesQuery {
  startDayIndex: number;
  endDayIndex: number;
  /** True when the history starts before the period does. */
  hasOlderMeasurements: boolean;
  aggregation: Aggregation;
  /** The points that the line joins, ordered by date. */
  lineBests: DailyBest[];
  /** Each day's other measurements. Empty for weekly and monthly bests. */
  attempts: DatedValue[];
  summary: PeriodSummary;
  /** Taken from the whole history, so it may precede the period. */
  currentRecord: Measurement;
}

function selectAttempts(
  measurements: readonly Measurement[],
  dailyBests: readonly DailyBest[],
): DatedValue[] {
  const bestMeasurements = new Set(dailyBests.map(({ measurement }) => measurement));
  return measurements
    .filter((measurement) => !bestMeasurements.has(measurement))
    .map((measurement) => ({
      dayIndex: toDayIndex(measurement.localDate),
      value: getMeasurementValue(measurement),
    }));
}

/** `history` is one metric's, in chronological order. Returns null when the period holds none of it. */
export function buildProgressSeries(
  history: readonly Measurement[],
  query: SeriesQuery,
): ProgressSeries | null {
  const { metric, period, today } = query;
  const measurements = selectPeriodMeasurements(history, period, today);
  const dailyBests = getDailyBests(measurements);
  const summary = summarizeDailyBests(metric, dailyBests);
  const currentRecord = findCurrentRecord(history);
  if (!summary || !currentRecord) return null;

  const periodStart = getPeriodStart(period, today);
  const hasOlderMeasurements = periodStart !== null && measurements.length < history.length;
  const startDayIndex = hasOlderMeasurements
    ? toDayIndex(periodStart)
    : Math.min(summary.first.dayIndex, toDayIndex(today) - MIN_AXIS_DAY_COUNT + 1);
  const endDayIndex = Math.max(summary.latest.dayIndex, toDayIndex(today));
  const aggregation = selectAggregation(endDayIndex - startDayIndex + 1, dailyBests.length);

  return {
    ...query,
    startDayIndex,
    endDayIndex,
    hasOlderMeasurements,
    aggregation,
    lineBests: aggregateDailyBests(dailyBests, aggregation),
    attempts: aggregation === 'day' ? selectAttempts(measurements, dailyBests) : [],
    summary,
    currentRecord,
  };
}
