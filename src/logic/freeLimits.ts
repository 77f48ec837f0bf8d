import { addDays, type LocalDate } from './dates';

export const FREE_HISTORY_DAY_COUNT = 7;
export const FREE_ACTIVE_GOAL_LIMIT = 1;
export const FREE_MONTHLY_CARD_LIMIT = 5;

/** The limit that opened the paywall. */
export const FREE_LIMITS = ['measurements', 'history', 'goals', 'cards', 'workouts'] as const;
export type FreeLimit = (typeof FREE_LIMITS)[number];

/** Returns the earliest date that the free plan shows in a graph or list. */
export function getFreeWindowStart(today: LocalDate): LocalDate {
  return addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}
