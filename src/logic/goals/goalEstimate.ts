import { getDailyBests, type DailyBest } from '../dailyBests';
import { addDays, type LocalDate } from '../dates';
import { getFreeWindowStart } from '../freeLimits';
import { isTargetReached, type GoalTarget } from '../goal';
import type { Measurement } from '../measurement';
import { calculateImprovement } from '../metrics';
import { FLOAT_TOLERANCE } from '../numbers';
import { fitTrend, MIN_TREND_DAY_COUNT } from '../trend';

/** Today and the 59 dates before it. */
const ESTIMATE_WINDOW_DAY_COUNT = 60;
const MAX_ESTIMATE_DAY_COUNT = 730;

export type GoalEstimate =
  | { type: 'not_enough_data'; missingDayCount: number }
  | { type: 'not_reachable'; slopePerDay: number }
  | { type: 'over_two_years'; slopePerDay: number }
  | { type: 'date'; slopePerDay: number; date: LocalDate; remainingDayCount: number };

function getRecentDailyBests(history: readonly Measurement[], today: LocalDate): DailyBest[] {
  const windowStart = addDays(today, 1 - ESTIMATE_WINDOW_DAY_COUNT);
  return getDailyBests(history.filter(({ localDate }) => localDate >= windowStart));
}

/** Returns the estimate's daily bests that a graph may show. The free window never hides the latest. */
export function getVisibleDailyBests(
  history: readonly Measurement[],
  today: LocalDate,
  isPro: boolean,
): DailyBest[] {
  const dailyBests = getRecentDailyBests(history, today);
  if (isPro) return dailyBests;
  const windowStart = getFreeWindowStart(today);
  return dailyBests.filter(
    (dailyBest) => dailyBest.localDate >= windowStart || dailyBest === dailyBests.at(-1),
  );
}

/** `history` holds all measurements of the target's metric in chronological order. */
export function estimateGoalDate(
  target: GoalTarget,
  history: readonly Measurement[],
  today: LocalDate,
): GoalEstimate {
  const dailyBests = getRecentDailyBests(history, today);
  const trend = fitTrend(dailyBests);
  const latest = dailyBests.at(-1);
  if (!trend || !latest) {
    return { type: 'not_enough_data', missingDayCount: MIN_TREND_DAY_COUNT - dailyBests.length };
  }

  const { slopePerDay } = trend;
  // The measurement that achieves a goal can reach the cache before the goal's new status does.
  if (isTargetReached(target, latest.value)) {
    return { type: 'date', slopePerDay, date: today, remainingDayCount: 0 };
  }
  if (calculateImprovement(target.metric, slopePerDay, 0) <= FLOAT_TOLERANCE) {
    return { type: 'not_reachable', slopePerDay };
  }

  const remainingDayCount = Math.ceil(
    (target.targetValue - latest.value) / slopePerDay - FLOAT_TOLERANCE,
  );
  if (remainingDayCount > MAX_ESTIMATE_DAY_COUNT) return { type: 'over_two_years', slopePerDay };
  return { type: 'date', slopePerDay, date: addDays(today, remainingDayCount), remainingDayCount };
}
