import { z } from 'zod';

import { epochMsSchema, localDateSchema } from './dates';

// firestore.rules repeats these limits, because rules cannot import them.
export const MAX_NAME_LENGTH = 60;
export const MAX_EXERCISE_COUNT = 30;
export const MAX_SET_COUNT = 20;

export const exerciseSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  sets: z.int().min(1).max(MAX_SET_COUNT),
  reps: z.int().min(1).max(200),
  loadKg: z.number().min(0).max(1000),
  restS: z.int().min(0).max(1800),
  order: z.int().min(0),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const workoutSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  source: z.enum(['user', 'recommended']),
  exercises: z.array(exerciseSchema),
  deleted: z.boolean(),
});
export type Workout = z.infer<typeof workoutSchema>;

export const loggedSetSchema = z.object({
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
