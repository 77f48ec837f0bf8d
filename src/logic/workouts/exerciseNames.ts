import type { Workout } from '../workout';

const MAX_SUGGESTION_COUNT = 4;

const COMMON_EXERCISE_NAMES = [
  'Back squat',
  'Box jump',
  'Split squat',
  'Calf raise',
  'Approach jump',
  'Bench press',
  'Block jump',
  'Broad jump',
  'Bulgarian split squat',
  'Dead bug',
  'Deadlift',
  'Depth jump',
  'Dumbbell row',
  'Front squat',
  'Glute bridge',
  'Goblet squat',
  'Hip thrust',
  'Hurdle hop',
  'Lat pulldown',
  'Leg press',
  'Medicine ball slam',
  'Nordic curl',
  'Overhead press',
  'Pogo hop',
  'Power clean',
  'Pull-up',
  'Push press',
  'Push-up',
  'Reverse lunge',
  'Romanian deadlift',
  'Side lunge',
  'Skater bound',
  'Sprint',
  'Squat jump',
  'Step-up',
  'Trap bar deadlift',
];

/** Returns equal strings for names that differ only in letter case, spaces or hyphens. */
function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

function findNameIndexes(names: readonly string[], name: string): number[] {
  const nameKey = getNameKey(name);
  return names.flatMap((candidate, index) => (getNameKey(candidate) === nameKey ? [index] : []));
}

/**
 * Returns, for each of `names`, the index of the same exercise in `earlierNames`, or -1. The
 * occurrences of a repeated name are matched in order.
 */
export function matchExerciseNames(
  names: readonly string[],
  earlierNames: readonly string[],
): number[] {
  return names.map((name, index) => {
    const occurrenceIndex = findNameIndexes(names, name).indexOf(index);
    return findNameIndexes(earlierNames, name)[occurrenceIndex] ?? -1;
  });
}

/** Returns names that contain `text`, those used in `workouts` first. */
export function suggestExerciseNames(text: string, workouts: readonly Workout[]): string[] {
  const usedNames = workouts.flatMap(({ exercises }) => exercises.map(({ name }) => name));
  const namesByKey = new Map(
    [...usedNames, ...COMMON_EXERCISE_NAMES].map((name) => [getNameKey(name), name]),
  );
  const textKey = getNameKey(text);
  return [...namesByKey]
    .filter(([nameKey]) => nameKey !== textKey && nameKey.includes(textKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, name]) => name);
}
