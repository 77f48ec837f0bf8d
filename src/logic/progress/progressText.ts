import type { DailyBest } from '../dailyBests';
import { formatRelativeDate } from '../dateFormat';
import { getMeasurementValue, type Measurement } from '../measurement';
import { calculateImprovement, isSprint, type Metric } from '../metrics';
import { roundHalfUp } from '../numbers';
import type { Trend } from '../trend';
import {
  formatCount,
  formatDecimal,
  formatValueWithUnit,
  getMetricDecimalCount,
  getMetricUnit,
} from '../valueFormat';
import type { Aggregation } from './aggregation';
import type { Guide } from './guides';
import { PERIOD_LABELS } from './periods';
import type { ProgressSeries } from './progressSeries';

const AVERAGE_MONTH_DAY_COUNT = 30.44;

export const AGGREGATION_LABELS: Record<Aggregation, string> = {
  day: 'Daily best',
  week: 'Weekly best',
  month: 'Monthly best',
};

export interface PeriodChange {
  direction: 'better' | 'worse' | 'equal';
  /** "7.3 cm in 90 days", or "0.08 s faster": beside a time, an arrow alone is ambiguous. */
  text: string;
  /** "7.3 cm higher in 90 days" */
  spokenText: string;
}

function formatDayCount(dayCount: number): string {
  if (dayCount <= 90) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / AVERAGE_MONTH_DAY_COUNT);
  return monthCount < 24 ? `${monthCount} months` : `${roundHalfUp(monthCount / 12, 1)} years`;
}

/** Compares the latest daily best with the first of the period. Returns null for a single day. */
export function describeChange(series: ProgressSeries): PeriodChange | null {
  const { metric, period, hasOlderMeasurements } = series;
  const { first, latest } = series.summary;
  if (first === latest) return null;

  const improvement = calculateImprovement(metric, latest.value, first.value);
  if (improvement === 0) return { direction: 'equal', text: 'No change', spokenText: 'No change' };

  const direction = improvement > 0 ? 'better' : 'worse';
  const comparatives = isSprint(metric)
    ? { better: 'faster', worse: 'slower' }
    : { better: 'higher', worse: 'lower' };
  const amount = formatValueWithUnit(metric, Math.abs(improvement));
  const duration = hasOlderMeasurements
    ? PERIOD_LABELS[period]
    : formatDayCount(latest.dayIndex - first.dayIndex);
  return {
    direction,
    text: isSprint(metric) ? `${amount} ${comparatives[direction]}` : `${amount} in ${duration}`,
    spokenText: `${amount} ${comparatives[direction]} in ${duration}`,
  };
}

/** Returns "+0.5 cm" or "−0.09 s". A rate that would round to zero gets one more decimal. */
export function formatWeeklyRate(metric: Metric, { slopePerDay }: Trend): string {
  const magnitude = Math.abs(slopePerDay * 7);
  const decimalCount = [0, 1]
    .map((extraCount) => getMetricDecimalCount(metric) + extraCount)
    .find((count) => roundHalfUp(magnitude, count) > 0);
  if (decimalCount === undefined) return formatValueWithUnit(metric, 0);
  const sign = slopePerDay > 0 ? '+' : '−';
  return `${sign}${formatDecimal(magnitude, decimalCount)} ${getMetricUnit(metric)}`;
}

/** Returns "Record", "Past record", "Equals record" or "1.3 cm off record". */
export function describeRecordStatus(measurement: Measurement, currentRecord: Measurement): string {
  if (measurement.isPR) return measurement.id === currentRecord.id ? 'Record' : 'Past record';
  const gap = Math.abs(getMeasurementValue(currentRecord) - getMeasurementValue(measurement));
  return gap === 0 ? 'Equals record' : `${formatValueWithUnit(measurement.metric, gap)} off record`;
}

/** Returns what a screen reader says for one point of the line. */
export function describePoint(series: ProgressSeries, best: DailyBest): string {
  return [
    formatValueWithUnit(series.metric, best.value),
    formatRelativeDate(best.localDate, series.today),
    describeRecordStatus(best.measurement, series.currentRecord),
    `${series.lineBests.indexOf(best) + 1} of ${series.lineBests.length}`,
  ].join(', ');
}

/** Returns what a screen reader says for the whole graph. */
export function describeSeries(series: ProgressSeries, guides: readonly Guide[]): string {
  const { metric, period, summary, aggregation, lineBests } = series;
  const sentences = [
    period === 'all' ? 'All time' : `Last ${PERIOD_LABELS[period]}`,
    formatCount(lineBests.length, AGGREGATION_LABELS[aggregation].toLowerCase()),
    `Latest ${formatValueWithUnit(metric, summary.latest.value)}`,
    describeChange(series)?.spokenText,
    `Best ${formatValueWithUnit(metric, summary.best.value)}`,
    ...guides.map(({ label }) => label),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}
