import { FREE_ACTIVE_GOAL_LIMIT } from '../freeLimits';
import type { Goal } from '../goal';

const GOAL_STATES = ['active', 'paused', 'achieved', 'archived'] as const;
/** A goal's stored status, or `paused` for an active goal beyond the free limit. */
export type GoalState = (typeof GOAL_STATES)[number];

function getGoalState(goal: Goal, activeGoals: readonly Goal[]): GoalState {
  const isPaused = goal.status === 'active' && !activeGoals.some(({ id }) => id === goal.id);
  return isPaused ? 'paused' : goal.status;
}

/** Returns the non-empty groups, oldest goal first. `activeGoals` comes from `selectActiveGoals`. */
export function groupGoalsByState(
  goals: readonly Goal[],
  activeGoals: readonly Goal[],
): { state: GoalState; goals: Goal[] }[] {
  const sortedGoals = [...goals].sort((first, second) => first.createdAt - second.createdAt);
  return GOAL_STATES.map((state) => ({
    state,
    goals: sortedGoals.filter((goal) => getGoalState(goal, activeGoals) === state),
  })).filter((group) => group.goals.length > 0);
}

/** Returns whether goals other than `goalId` use up the free plan's limit. */
export function isGoalLimitReached(
  activeGoals: readonly Goal[],
  isPro: boolean,
  goalId?: string,
): boolean {
  const otherGoals = activeGoals.filter(({ id }) => id !== goalId);
  return !isPro && otherGoals.length >= FREE_ACTIVE_GOAL_LIMIT;
}
