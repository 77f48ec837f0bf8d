import { greatest, sum } from 'd3-array';

import type { DailyBest } from '../dailyBests';
import { calculateImprovement, type Metric } from '../metrics';
import { fitTrend, type Trend } from '../trend';

export interface PeriodSummary {
  first: DailyBest;
  latest: DailyBest;
  best: DailyBest;
  averageValue: number;
  /** Null below three days of data. */
  trend: Trend | null;
}

/** `dailyBests` is ordered by date. Returns null when it is empty. */
export function summarizeDailyBests(
  metric: Metric,
  dailyBests: readonly DailyBest[],
): PeriodSummary | null {
  const first = dailyBests[0];
  const latest = dailyBests.at(-1);
  const best = greatest(dailyBests, ({ value }) => calculateImprovement(metric, value, 0));
  if (!first || !latest || !best) return null;
  return {
    first,
    latest,
    best,
    averageValue: sum(dailyBests, ({ value }) => value) / dailyBests.length,
    trend: fitTrend(dailyBests),
  };
}
