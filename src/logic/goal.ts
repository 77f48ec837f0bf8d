import { z } from 'zod';

import { epochMsSchema } from './dates';
import { FREE_ACTIVE_GOAL_LIMIT } from './freeLimits';
import { calculateImprovement, isBetterValue, metricSchema, type Metric } from './metrics';
import { clamp } from './numbers';

/** Plausible targets within what valid marks can produce, in each metric's unit. */
export const GOAL_TARGET_RANGES: Record<Metric, { min: number; max: number }> = {
  standing: { min: 5, max: 150 },
  approach: { min: 5, max: 150 },
  reach: { min: 130, max: 420 },
  sprint10: { min: 1, max: 5 },
};

export const goalSchema = z.object({
  id: z.string(),
  userId: z.string(),
  metric: metricSchema,
  targetValue: z.number(),
  /** Null until the first measurement when the goal has nothing to start from. */
  baselineValue: z.number().nullable(),
  status: z.enum(['active', 'achieved', 'archived']),
  createdAt: epochMsSchema,
  achievedAt: epochMsSchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

export type GoalTarget = Pick<Goal, 'metric' | 'targetValue'>;

export function isTargetReached({ metric, targetValue }: GoalTarget, value: number): boolean {
  return !isBetterValue(metric, targetValue, value);
}

/** Returns null for a valid target. `recordValue` is null when the metric has no measurement. */
export function findTargetError(
  target: GoalTarget,
  recordValue: number | null,
): 'target_out_of_range' | 'target_already_reached' | null {
  const { min, max } = GOAL_TARGET_RANGES[target.metric];
  if (!(target.targetValue >= min && target.targetValue <= max)) return 'target_out_of_range';
  if (recordValue !== null && isTargetReached(target, recordValue)) return 'target_already_reached';
  return null;
}

/** Returns the goals in effect, oldest first. Active goals beyond the free limit are paused. */
export function selectActiveGoals(goals: readonly Goal[], isPro: boolean): Goal[] {
  const activeGoals = goals
    .filter((goal) => goal.status === 'active')
    .sort((first, second) => first.createdAt - second.createdAt);
  return isPro ? activeGoals : activeGoals.slice(0, FREE_ACTIVE_GOAL_LIMIT);
}

/** Returns null for a baseline that already reaches the target, such as an estimate above it. */
export function getValidBaselineValue(goal: Goal): number | null {
  const { baselineValue } = goal;
  return baselineValue === null || isTargetReached(goal, baselineValue) ? null : baselineValue;
}

export interface GoalProgress {
  /** The share of the distance from baseline to target that is covered, from 0 to 1. */
  fraction: number;
  remainingValue: number;
}

export function calculateGoalProgress(goal: Goal, currentValue: number): GoalProgress {
  if (isTargetReached(goal, currentValue)) return { fraction: 1, remainingValue: 0 };

  const remainingValue = calculateImprovement(goal.metric, goal.targetValue, currentValue);
  const baselineValue = getValidBaselineValue(goal) ?? currentValue;
  const totalValue = calculateImprovement(goal.metric, goal.targetValue, baselineValue);
  return { fraction: clamp(1 - remainingValue / totalValue, 0, 1), remainingValue };
}
