import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { MAX_EXERCISE_COUNT, MAX_NAME_LENGTH, MAX_SET_COUNT } from '@/logic/workout';

import {
  createWorkout,
  createWorkoutLog,
  OWNER_ID,
  writeAsOwner,
  writeAsServer,
} from './rulesEnvironment';

const WORKOUT_PATH = `users/${OWNER_ID}/workouts/document-id`;
const LOG_PATH = `users/${OWNER_ID}/workoutLogs/document-id`;

const INVALID_SYNC_FIELDS = [
  { id: 'other-document-id' },
  { userId: 'other-id' },
  { updatedAt: new Date(0) },
  { deleted: 'no' },
  { unknownField: 1 },
];

it('denies creating a recommended workout', async () => {
  await assertFails(writeAsOwner(WORKOUT_PATH, createWorkout({ source: 'recommended' })));
});

it('denies turning an own workout into a recommended one', async () => {
  await writeAsServer(WORKOUT_PATH, createWorkout());

  await assertFails(writeAsOwner(WORKOUT_PATH, createWorkout({ source: 'recommended' })));
});

it('denies overwriting a recommended workout with an own one', async () => {
  await writeAsServer(WORKOUT_PATH, createWorkout({ source: 'recommended' }));

  await assertFails(writeAsOwner(WORKOUT_PATH, createWorkout()));
});

it.each([
  ...INVALID_SYNC_FIELDS,
  { name: '' },
  { name: 'x'.repeat(MAX_NAME_LENGTH + 1) },
  { exercises: [] },
])('denies a workout with %j', async (overrides) => {
  await assertFails(writeAsOwner(WORKOUT_PATH, createWorkout(overrides)));
});

it.each([...INVALID_SYNC_FIELDS, { localDate: 'today' }, { performedAt: 0 }, { sets: [] }])(
  'denies a log with %j',
  async (overrides) => {
    await assertFails(writeAsOwner(LOG_PATH, createWorkoutLog(overrides)));
  },
);

it('accepts the largest log that the app can produce', async () => {
  const log = createWorkoutLog({
    workoutName: 'ã'.repeat(MAX_NAME_LENGTH),
    exerciseNames: Array(MAX_EXERCISE_COUNT).fill('Back squat'),
    sets: Array(MAX_EXERCISE_COUNT * MAX_SET_COUNT).fill(createWorkoutLog().sets[0]),
  });

  await assertSucceeds(writeAsOwner(LOG_PATH, log));
});
