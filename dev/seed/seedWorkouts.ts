import { serverTimestamp } from 'firebase/firestore/lite';
import { v4 as createUuid } from 'uuid';

import { addDays, getLocalDate, MS_PER_DAY } from '@/logic/dates';
import type { Exercise, LoggedSet, Workout, WorkoutLog } from '@/logic/workout';
import { deviceClock } from '@/services/clock';

import { writeDocuments, type DocumentEntry } from './adminFirestore';
import { SAMPLE_WORKOUTS, type WorkoutSeed } from './sampleWorkouts';

/** Days before the end of a week on which the sample athlete trains. */
const TRAINING_DAY_OFFSETS = [1, 2, 4, 6];
const FREE_ATHLETE_WEEK_COUNT = 6;
const PRO_ATHLETE_WEEK_COUNT = 104;
const LOAD_STEP_KG = 0.5;

export function buildWorkout(userId: string, { name, exercises }: WorkoutSeed): Workout {
  return {
    id: createUuid(),
    userId,
    name,
    source: 'user',
    exercises: exercises.map((exercise, order) => ({ ...exercise, order })),
    deleted: false,
  };
}

function buildSets({ order, sets, reps, loadKg }: Exercise, loadFactor: number): LoggedSet[] {
  return Array.from({ length: sets }, () => ({
    exerciseIndex: order,
    reps,
    loadKg: Math.round((loadKg * loadFactor) / LOAD_STEP_KG) * LOAD_STEP_KG,
    done: true,
  }));
}

/** Returns a log in which every set of `workout` was done at `loadFactor` times its load. */
export function buildWorkoutLog(workout: Workout, daysAgo: number, loadFactor = 1): WorkoutLog {
  const now = Date.now();
  return {
    id: createUuid(),
    userId: workout.userId,
    workoutId: workout.id,
    workoutName: workout.name,
    exerciseNames: workout.exercises.map(({ name }) => name),
    performedAt: now - daysAgo * MS_PER_DAY,
    localDate: addDays(getLocalDate(now, deviceClock.getTimeZone()), -daysAgo),
    sets: workout.exercises.flatMap((exercise) => buildSets(exercise, loadFactor)),
    deleted: false,
  };
}

export function writeWorkouts(workouts: Workout[], logs: WorkoutLog[]): Promise<void> {
  const updatedAt = serverTimestamp();
  return writeDocuments([
    ...workouts.map((workout): DocumentEntry => [
      `users/${workout.userId}/workouts/${workout.id}`,
      { ...workout, updatedAt },
    ]),
    ...logs.map((log): DocumentEntry => [
      `users/${log.userId}/workoutLogs/${log.id}`,
      { ...log, performedAt: new Date(log.performedAt), updatedAt },
    ]),
  ]);
}

/** Gives the user the sample workouts and `logCount` logs with rising loads, four a week up to yesterday. */
export async function seedWorkoutHistory(userId: string, logCount: number): Promise<void> {
  const workouts = SAMPLE_WORKOUTS.map((seed) => buildWorkout(userId, seed));
  const weekCount = Math.ceil(logCount / TRAINING_DAY_OFFSETS.length);
  const daysAgoValues = Array.from({ length: weekCount }, (_, weekIndex) =>
    TRAINING_DAY_OFFSETS.map((dayOffset) => weekIndex * 7 + dayOffset),
  )
    .flat()
    .slice(0, logCount);
  const logs = workouts.flatMap((workout, workoutIndex) =>
    daysAgoValues
      .filter((_, logIndex) => logIndex % workouts.length === workoutIndex)
      .map((daysAgo) => buildWorkoutLog(workout, daysAgo, getLoadFactor(daysAgo))),
  );
  await writeWorkouts(workouts, logs);
}

/** Falls by an eighth for each half year in the past, down to one half. */
function getLoadFactor(daysAgo: number): number {
  return Math.max(1 - Math.floor(daysAgo / 182) / 8, 0.5);
}

export async function seedWorkouts(userIds: {
  freeUserId: string;
  proUserId: string;
}): Promise<void> {
  await Promise.all([
    seedWorkoutHistory(userIds.freeUserId, FREE_ATHLETE_WEEK_COUNT * TRAINING_DAY_OFFSETS.length),
    seedWorkoutHistory(userIds.proUserId, PRO_ATHLETE_WEEK_COUNT * TRAINING_DAY_OFFSETS.length),
  ]);
}
