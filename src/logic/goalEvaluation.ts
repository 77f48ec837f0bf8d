import { FREE_ACTIVE_GOAL_LIMIT } from './freeLimits';
import { getValidBaselineValue, isTargetReached, type Goal } from './goal';
import { getMeasurementValue, type Measurement } from './measurement';
import type { Metric } from './metrics';

/** Returns null once every measurement is deleted, so that a deleted result is no starting point. */
function selectBaselineValue(goal: Goal, [firstRecord]: readonly Measurement[]): number | null {
  if (!firstRecord) return null;
  return getValidBaselineValue(goal) ?? getMeasurementValue(firstRecord);
}

/**
 * Returns the goals whose state changes after a measurement of `metric` was saved or deleted.
 * `records` holds that metric's records in chronological order and ends with the current one.
 */
export function reevaluateGoals(
  goals: readonly Goal[],
  metric: Metric,
  records: readonly Measurement[],
  isPro: boolean,
): Goal[] {
  const metricGoals = goals
    .filter((goal) => goal.metric === metric)
    .sort((first, second) => first.createdAt - second.createdAt);
  let activeGoalCount = goals.filter((goal) => goal.status === 'active').length;
  const changedGoals: Goal[] = [];

  for (const goal of metricGoals) {
    const achievingRecord = records.find((record) =>
      isTargetReached(goal, getMeasurementValue(record)),
    );
    const baselineValue = selectBaselineValue(goal, records);

    if (goal.status === 'active' && achievingRecord) {
      changedGoals.push({
        ...goal,
        baselineValue,
        status: 'achieved',
        achievedAt: achievingRecord.measuredAt,
      });
    } else if (goal.status === 'active' && baselineValue !== goal.baselineValue) {
      changedGoals.push({ ...goal, baselineValue });
    } else if (goal.status === 'achieved' && !achievingRecord) {
      const canReopen = isPro || activeGoalCount < FREE_ACTIVE_GOAL_LIMIT;
      if (canReopen) activeGoalCount += 1;
      changedGoals.push({
        ...goal,
        baselineValue,
        status: canReopen ? 'active' : 'archived',
        achievedAt: null,
      });
    }
  }
  return changedGoals;
}
