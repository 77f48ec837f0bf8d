import type { DailyBest } from './dailyBests';

export const MIN_TREND_DAY_COUNT = 3;

/** A least-squares line. It passes through (`meanDayIndex`, `meanValue`). */
export interface Trend {
  slopePerDay: number;
  meanDayIndex: number;
  meanValue: number;
}

/** Regresses daily bests on calendar days. Returns null below `MIN_TREND_DAY_COUNT` days. */
export function fitTrend(points: readonly Pick<DailyBest, 'dayIndex' | 'value'>[]): Trend | null {
  if (points.length < MIN_TREND_DAY_COUNT) return null;

  const meanDayIndex = points.reduce((sum, point) => sum + point.dayIndex, 0) / points.length;
  const meanValue = points.reduce((sum, point) => sum + point.value, 0) / points.length;
  let covariance = 0;
  let variance = 0;
  for (const { dayIndex, value } of points) {
    covariance += (dayIndex - meanDayIndex) * (value - meanValue);
    variance += (dayIndex - meanDayIndex) ** 2;
  }
  return { slopePerDay: covariance / variance, meanDayIndex, meanValue };
}

export function getTrendValue(trend: Trend, dayIndex: number): number {
  return trend.meanValue + trend.slopePerDay * (dayIndex - trend.meanDayIndex);
}
