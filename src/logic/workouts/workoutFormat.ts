import { sum } from 'd3-array';

import { roundHalfUp } from '../numbers';
import { formatCount } from '../valueFormat';
import type { Exercise } from '../workout';

const REP_DURATION_S = 4;
const EXERCISE_SETUP_S = 90;
const DURATION_STEP_MIN = 5;

/** Returns "40" or "42.5". */
export function formatLoad(loadKg: number): string {
  return String(roundHalfUp(loadKg, 2));
}

/** Returns "42.5 kg" or "Body weight". */
export function formatLoadWithUnit(loadKg: number): string {
  return loadKg === 0 ? 'Body weight' : `${formatLoad(loadKg)} kg`;
}

/** Returns "1,280 kg". */
export function formatVolume(volumeKg: number): string {
  return `${Math.round(volumeKg).toLocaleString('en-US')} kg`;
}

export function formatRest(restS: number): string {
  return restS === 0 ? 'No rest' : `${restS} s rest`;
}

/** Returns "3 × 8". */
export function formatSetsAndReps({ sets, reps }: Exercise): string {
  return `${sets} × ${reps}`;
}

/** Returns "4 of 6 sets". */
export function formatSetProgress(sets: readonly { done: boolean }[]): string {
  return `${sets.filter(({ done }) => done).length} of ${formatCount(sets.length, 'set')}`;
}

/** Returns the time for setup, reps and rest, rounded up to 5 minutes. */
export function estimateDurationMin(exercises: readonly Exercise[]): number {
  const durationS = sum(
    exercises,
    ({ sets, reps, restS }) => EXERCISE_SETUP_S + sets * (reps * REP_DURATION_S + restS),
  );
  return Math.ceil(durationS / 60 / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

/** Returns "3 exercises · 25 min". */
export function formatWorkoutSize(exercises: readonly Exercise[]): string {
  return `${formatCount(exercises.length, 'exercise')} · ${estimateDurationMin(exercises)} min`;
}
