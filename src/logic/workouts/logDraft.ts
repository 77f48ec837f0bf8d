import { z } from 'zod';

import { getLocalDate, localDateSchema, type EpochMs } from '../dates';
import { exerciseSchema, type LoggedSet, type Workout, type WorkoutLog } from '../workout';
import { matchExerciseNames } from './exerciseNames';
import { setFormSchema } from './workoutForm';
import { formatLoad } from './workoutFormat';

/** `reps` and `loadKg` are the text as typed, which may be invalid. */
const draftSetSchema = z.object({ reps: z.string(), loadKg: z.string(), done: z.boolean() });
export type DraftSet = z.infer<typeof draftSetSchema>;

const draftExerciseSchema = z.object({ target: exerciseSchema, sets: z.array(draftSetSchema) });
export type DraftExercise = z.infer<typeof draftExerciseSchema>;

/** A log in progress. It copies its workout, so editing or deleting the workout leaves it unchanged. */
export const logDraftSchema = z.object({
  /** Fixed at the start, so saving the same draft twice yields one log. */
  logId: z.string(),
  workoutId: z.string(),
  workoutName: z.string(),
  exercises: z.array(draftExerciseSchema),
  /** When a set was last ticked, so a log that is saved a day late keeps its date. */
  lastActivity: z.object({ performedAt: z.number(), localDate: localDateSchema }).nullable(),
  restEndsAt: z.number().nullable(),
});
export type LogDraft = z.infer<typeof logDraftSchema>;

/** Returns the sets of the exercise in the latest of the chronological `logs` in which any was done. */
function findLastLoggedSets(
  workout: Workout,
  exerciseIndex: number,
  logs: WorkoutLog[],
): LoggedSet[] {
  const exerciseNames = workout.exercises.map(({ name }) => name);
  const targetChangedAt = workout.exercises[exerciseIndex]?.targetChangedAt ?? 0;
  const candidateLogs = logs.filter(
    ({ workoutId, performedAt }) => workoutId === workout.id && performedAt >= targetChangedAt,
  );
  for (const log of candidateLogs.reverse()) {
    const loggedIndex = matchExerciseNames(exerciseNames, log.exerciseNames)[exerciseIndex];
    const sets = log.sets.filter((set) => set.exerciseIndex === loggedIndex);
    if (sets.some(({ done }) => done)) return sets;
  }
  return [];
}

/** Starts each set from its last logged reps and load, or else from the workout's. */
export function createLogDraft(logId: string, workout: Workout, logs: WorkoutLog[]): LogDraft {
  const exercises = workout.exercises.map((target, exerciseIndex) => {
    const loggedSets = findLastLoggedSets(workout, exerciseIndex, logs);
    const sets = Array.from({ length: target.sets }, (_, setIndex) => {
      const { reps, loadKg } = loggedSets[setIndex] ?? loggedSets.at(-1) ?? target;
      return { reps: String(reps), loadKg: formatLoad(loadKg), done: false };
    });
    return { target, sets };
  });
  return {
    logId,
    workoutId: workout.id,
    workoutName: workout.name,
    exercises,
    lastActivity: null,
    restEndsAt: null,
  };
}

export function getDraftSets(draft: LogDraft): DraftSet[] {
  return draft.exercises.flatMap(({ sets }) => sets);
}

export function countDoneSets(sets: readonly { done: boolean }[]): number {
  return sets.filter(({ done }) => done).length;
}

/** Dates the log at `now`. */
export function recordActivity(draft: LogDraft, now: EpochMs, timeZone: string): LogDraft {
  return { ...draft, lastActivity: { performedAt: now, localDate: getLocalDate(now, timeZone) } };
}

/**
 * Replaces the sets of one exercise. Ticking a set starts that exercise's rest, unless no set is
 * left; clearing a tick ends the rest.
 */
export function replaceSets(
  draft: LogDraft,
  exerciseIndex: number,
  sets: DraftSet[],
  now: EpochMs,
  timeZone: string,
): LogDraft {
  const exercise = draft.exercises[exerciseIndex];
  if (!exercise)
    throw new RangeError(
      `exerciseIndex ${exerciseIndex} is outside 0..${draft.exercises.length - 1}`,
    );

  const exercises = draft.exercises.map((other) =>
    other === exercise ? { ...exercise, sets } : other,
  );
  const nextDraft = { ...draft, exercises };
  const doneCountChange = countDoneSets(sets) - countDoneSets(exercise.sets);
  if (doneCountChange === 0) return nextDraft;
  if (doneCountChange < 0) return { ...nextDraft, restEndsAt: null };

  const isFinished = getDraftSets(nextDraft).every(({ done }) => done);
  const restEndsAt = isFinished ? null : now + exercise.target.restS * 1000;
  return { ...recordActivity(nextDraft, now, timeZone), restEndsAt };
}

/** Ticks every set. A draft that already has a ticked set keeps its date. */
export function completeAllSets(draft: LogDraft, now: EpochMs, timeZone: string): LogDraft {
  const hasDoneSet = getDraftSets(draft).some(({ done }) => done);
  return {
    ...(hasDoneSet ? draft : recordActivity(draft, now, timeZone)),
    exercises: draft.exercises.map(({ target, sets }) => ({
      target,
      sets: sets.map((set) => ({ ...set, done: true })),
    })),
    restEndsAt: null,
  };
}

export function getSetErrors(set: DraftSet): { reps?: string; loadKg?: string } {
  return {
    reps: setFormSchema.shape.reps.safeParse(set.reps).error?.issues[0]?.message,
    loadKg: setFormSchema.shape.loadKg.safeParse(set.loadKg).error?.issues[0]?.message,
  };
}

export function findInvalidSet(draft: LogDraft): { exerciseName: string; setIndex: number } | null {
  for (const { target, sets } of draft.exercises) {
    const setIndex = sets.findIndex((set) => !setFormSchema.safeParse(set).success);
    if (setIndex >= 0) return { exerciseName: target.name, setIndex };
  }
  return null;
}

/** Throws when a set is invalid or none was ticked. */
export function buildLog(draft: LogDraft, userId: string): WorkoutLog {
  const { logId, workoutId, workoutName, exercises, lastActivity } = draft;
  if (!lastActivity) throw new Error(`The draft of logId ${logId} has no ticked set`);
  return {
    id: logId,
    userId,
    workoutId,
    workoutName,
    exerciseNames: exercises.map(({ target }) => target.name),
    ...lastActivity,
    sets: exercises.flatMap(({ sets }, exerciseIndex) =>
      sets.map((set) => ({ exerciseIndex, ...setFormSchema.parse(set), done: set.done })),
    ),
    deleted: false,
  };
}
