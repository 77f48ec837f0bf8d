import { z } from 'zod';

import type { LocalDate } from '../dates';
import { createNumberFieldSchema, roundHalfUp } from '../numbers';
import {
  MIN_AGE_YEARS,
  profileFieldsSchema,
  SPORTS,
  STANDING_REACH_RANGE_CM,
  type Position,
  type ProfileFields,
  type Sport,
} from '../profile';
import { parseBirthDate, toBirthDateInput, type BirthDateInput } from './birthDate';
import { calculateInitialEstimateCm } from './initialEstimate';

/** Null is a choice that has not been made. */
export interface ProfileFormValues {
  birthDate: BirthDateInput;
  sport: Sport | null;
  position: Position | null;
  trainingDaysPerWeek: number | null;
  standingReachCm: string;
  knowsJump: boolean | null;
}

export const EMPTY_PROFILE_FORM_VALUES: ProfileFormValues = {
  birthDate: { day: '', month: '', year: '' },
  sport: null,
  position: null,
  trainingDaysPerWeek: null,
  standingReachCm: '',
  knowsJump: null,
};

/** Rounds to whole centimeters, because the profile stores an integer. */
export const standingReachFieldSchema = createNumberFieldSchema(
  z.number().min(STANDING_REACH_RANGE_CM.min).max(STANDING_REACH_RANGE_CM.max),
  `Enter your reach in centimeters, from ${STANDING_REACH_RANGE_CM.min} to ${STANDING_REACH_RANGE_CM.max}.`,
).transform((reachCm) => roundHalfUp(reachCm, 0));

const optionalStandingReachFieldSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(standingReachFieldSchema.nullable());

function createChoiceSchema<Value>(
  valueSchema: z.ZodType<Value, Value>,
  errorMessage: string,
): z.ZodType<Value, Value | null> {
  return valueSchema
    .nullable()
    .refine((value): boolean => value !== null, errorMessage)
    .pipe<z.ZodType<Value, Value | null>>(valueSchema);
}

function createBirthDateSchema(today: LocalDate): z.ZodType<LocalDate, BirthDateInput> {
  return z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .transform((input, context) => {
      const result = parseBirthDate(input, today);
      if (result.isValid && result.ageYears >= MIN_AGE_YEARS) return result.birthDate;
      context.addIssue(
        result.isValid
          ? `Leapmark is for athletes aged ${MIN_AGE_YEARS} and over.`
          : result.errorMessage,
      );
      return z.NEVER;
    });
}

export function createProfileFormSchema(
  today: LocalDate,
): z.ZodType<ProfileFields, ProfileFormValues> {
  const { shape } = profileFieldsSchema;
  return z
    .object({
      birthDate: createBirthDateSchema(today),
      sport: createChoiceSchema(z.enum(SPORTS), 'Choose your sport.'),
      position: createChoiceSchema(shape.position, 'Choose your position.'),
      trainingDaysPerWeek: createChoiceSchema(
        shape.trainingDaysPerWeek,
        'Choose how many days you train.',
      ),
      standingReachCm: optionalStandingReachFieldSchema,
      knowsJump: createChoiceSchema(shape.knowsJump, 'Choose one of the two answers.'),
    })
    .transform((fields) => ({
      ...fields,
      initialEstimateCm: fields.knowsJump ? null : calculateInitialEstimateCm(fields, today),
    }));
}

export function toProfileFormValues(profile: ProfileFields): ProfileFormValues {
  return {
    birthDate: toBirthDateInput(profile.birthDate),
    sport: profile.sport,
    position: profile.position,
    trainingDaysPerWeek: profile.trainingDaysPerWeek,
    standingReachCm: profile.standingReachCm?.toString() ?? '',
    knowsJump: profile.knowsJump,
  };
}
