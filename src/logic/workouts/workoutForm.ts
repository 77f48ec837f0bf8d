import { z } from 'zod';

import type { EpochMs } from '../dates';
import { createNumberFieldSchema } from '../numbers';
import {
  exerciseSchema,
  MAX_LOAD_KG,
  MAX_NAME_LENGTH,
  MAX_REP_COUNT,
  MAX_REST_S,
  MAX_SET_COUNT,
  type Exercise,
  type Workout,
} from '../workout';
import { matchExerciseNames } from './exerciseNames';
import { formatLoad } from './workoutFormat';

function createNameFieldSchema(emptyMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => text.trim().replace(/\s+/g, ' '))
    .refine((name) => name !== '', emptyMessage)
    .refine(
      (name) => name.length <= MAX_NAME_LENGTH,
      `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    );
}

const blankAsZeroSchema = z.string().transform((text) => text.trim() || '0');

const exerciseFormSchema = z.object({
  name: createNameFieldSchema('Name this exercise.'),
  sets: createNumberFieldSchema(
    exerciseSchema.shape.sets,
    `Sets must be a whole number from 1 to ${MAX_SET_COUNT}.`,
  ),
  reps: createNumberFieldSchema(
    exerciseSchema.shape.reps,
    `Reps must be a whole number from 1 to ${MAX_REP_COUNT}.`,
  ),
  loadKg: blankAsZeroSchema.pipe(
    createNumberFieldSchema(
      exerciseSchema.shape.loadKg,
      `Load must be a number from 0 to ${MAX_LOAD_KG} kg.`,
    ),
  ),
  restS: blankAsZeroSchema.pipe(
    createNumberFieldSchema(
      exerciseSchema.shape.restS,
      `Rest must be 0 to ${MAX_REST_S} whole seconds.`,
    ),
  ),
});

export const setFormSchema = exerciseFormSchema.pick({ reps: true, loadKg: true });

export const workoutFormSchema = z.object({
  name: createNameFieldSchema('Give your workout a name.'),
  exercises: z.array(exerciseFormSchema).min(1, 'Add at least one exercise.'),
});
export type WorkoutFormInput = z.input<typeof workoutFormSchema>;
export type WorkoutFormOutput = z.output<typeof workoutFormSchema>;

export const NEW_EXERCISE_INPUT: z.input<typeof exerciseFormSchema> = {
  name: '',
  sets: '3',
  reps: '8',
  loadKg: '',
  restS: '60',
};

export function toWorkoutFormInput(workout: Workout | undefined): WorkoutFormInput {
  if (!workout) return { name: '', exercises: [NEW_EXERCISE_INPUT] };
  return {
    name: workout.name,
    exercises: workout.exercises.map(({ name, sets, reps, loadKg, restS }) => ({
      name,
      sets: String(sets),
      reps: String(reps),
      loadKg: formatLoad(loadKg),
      restS: String(restS),
    })),
  };
}

/** Adds `order`, and `targetChangedAt` to each exercise whose reps or load has ever been edited. */
export function buildExercises(
  formExercises: WorkoutFormOutput['exercises'],
  savedExercises: readonly Exercise[],
  now: EpochMs,
): Exercise[] {
  const savedIndexes = matchExerciseNames(
    formExercises.map(({ name }) => name),
    savedExercises.map(({ name }) => name),
  );
  return formExercises.map((exercise, order) => {
    const saved = savedExercises.find((_, savedIndex) => savedIndex === savedIndexes[order]);
    const isTargetChanged =
      saved && (saved.reps !== exercise.reps || saved.loadKg !== exercise.loadKg);
    return isTargetChanged
      ? { ...exercise, order, targetChangedAt: now }
      : { ...saved, ...exercise, order };
  });
}
