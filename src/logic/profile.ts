import { z } from 'zod';

import { epochMsSchema, localDateSchema, type LocalDate } from './dates';

// firestore.rules repeats these limits and the positions, because rules cannot import them.
export const MIN_AGE_YEARS = 13;
export const STANDING_REACH_RANGE_CM = { min: 120, max: 320 };
export const TRAINING_DAYS_RANGE = { min: 1, max: 7 };

export const SPORTS = ['volleyball', 'basketball'] as const;
export type Sport = (typeof SPORTS)[number];

export const POSITIONS_BY_SPORT = {
  volleyball: ['setter', 'outside_hitter', 'opposite', 'middle_blocker', 'libero'],
  basketball: ['point_guard', 'shooting_guard', 'small_forward', 'power_forward', 'center'],
} as const;
export type Position = (typeof POSITIONS_BY_SPORT)[Sport][number];

export const AGE_BANDS = ['13-15', '16-20', '21-30', '31+'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

const standingReachSchema = z
  .int()
  .min(STANDING_REACH_RANGE_CM.min)
  .max(STANDING_REACH_RANGE_CM.max);

/** The profile fields that come from the profile form. */
export const profileFieldsSchema = z.object({
  birthDate: localDateSchema,
  sport: z.enum(SPORTS),
  position: z.enum([...POSITIONS_BY_SPORT.volleyball, ...POSITIONS_BY_SPORT.basketball]),
  standingReachCm: standingReachSchema.nullable(),
  trainingDaysPerWeek: z.int().min(TRAINING_DAYS_RANGE.min).max(TRAINING_DAYS_RANGE.max),
  knowsJump: z.boolean(),
  initialEstimateCm: z.number().nullable(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({
  id: z.string(),
  email: z.string(),
  timeZone: z.string(),
  createdAt: epochMsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** A birthday on 29 February falls on 1 March in other years. */
export function calculateAgeYears(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function getAgeBand(ageYears: number): AgeBand {
  if (ageYears <= 15) return '13-15';
  if (ageYears <= 20) return '16-20';
  if (ageYears <= 30) return '21-30';
  return '31+';
}
