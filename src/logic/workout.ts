import { z } from 'zod';

import { epochMsSchema, localDateSchema } from './dates';
import { AGE_BANDS, profileFieldsSchema } from './profile';

// firestore.rules repeats these limits, because rules cannot import them.
export const MAX_NAME_LENGTH = 60;
export const MAX_EXERCISE_COUNT = 30;
export const MAX_SET_COUNT = 20;

export const MAX_REP_COUNT = 200;
export const MAX_LOAD_KG = 1000;
export const MAX_REST_S = 1800;

export const exerciseSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  sets: z.int().min(1).max(MAX_SET_COUNT),
  reps: z.int().min(1).max(MAX_REP_COUNT),
  loadKg: z.number().min(0).max(MAX_LOAD_KG),
  restS: z.int().min(0).max(MAX_REST_S),
  order: z.int().min(0),
  /** When the editor last changed `reps` or `loadKg`. The new values then outrank earlier logs. */
  targetChangedAt: z.number().optional(),
  /** Technique instructions. Only recommended workouts have them. */
  instructions: z.string().optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** The profile values that select a recommended plan. */
export const planCriteriaSchema = profileFieldsSchema
  .pick({ sport: true, position: true, trainingDaysPerWeek: true })
  .extend({ ageBand: z.enum(AGE_BANDS) });
export type PlanCriteria = z.infer<typeof planCriteriaSchema>;

export const workoutFocusSchema = z.enum(['jump', 'strength', 'speed', 'recovery']);
export type WorkoutFocus = z.infer<typeof workoutFocusSchema>;

const recommendationSchema = z.object({
  criteria: planCriteriaSchema,
  /** The workout's training day within the week, from 1. */
  dayNumber: z.int().min(1),
  focus: workoutFocusSchema,
  summary: z.string(),
});

export const workoutSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  source: z.enum(['user', 'recommended']),
  exercises: z.array(exerciseSchema),
  /** Present when `source` is `recommended`. */
  recommendation: recommendationSchema.optional(),
  deleted: z.boolean(),
});
export type Workout = z.infer<typeof workoutSchema>;
export type RecommendedWorkout = Required<Workout>;

const loggedSetSchema = z.object({
  exerciseIndex: z.int().min(0),
  reps: exerciseSchema.shape.reps,
  loadKg: exerciseSchema.shape.loadKg,
  done: z.boolean(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

/** A log copies the names it needs, so editing or deleting its workout leaves it unchanged. */
export const workoutLogSchema = z.object({
  id: z.string(),
  userId: z.string(),
  workoutId: z.string(),
  workoutName: z.string(),
  exerciseNames: z.array(z.string()),
  performedAt: epochMsSchema,
  localDate: localDateSchema,
  sets: z.array(loggedSetSchema),
  deleted: z.boolean(),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;
