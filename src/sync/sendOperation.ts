import { callFunction } from '@/firebase/callFunction';
import type { FirebaseClient } from '@/firebase/client';
import { writeWorkout, writeWorkoutLog } from '@/firebase/workouts';

import type { CacheName } from './localCache';
import type { Operation } from './outboxItem';

/** Sends `operation` and returns the names of the caches that it made stale. */
export async function sendOperation(
  firebase: FirebaseClient,
  operation: Operation,
): Promise<CacheName[]> {
  switch (operation.type) {
    case 'saveMeasurement':
    case 'deleteMeasurement':
      await callFunction(firebase, operation.type, operation.request);
      return ['measurements', 'goals'];
    case 'saveWorkout':
      await writeWorkout(firebase, operation.workout);
      return ['workouts'];
    case 'saveWorkoutLog':
      await writeWorkoutLog(firebase, operation.workoutLog);
      return ['workoutLogs'];
  }
}
