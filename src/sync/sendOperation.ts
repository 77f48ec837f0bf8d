import { callFunction } from '@/firebase/callFunction';
import type { FirebaseClient } from '@/firebase/client';
import { writeWorkout, writeWorkoutLog } from '@/firebase/workouts';
import { RejectionError, type RejectionReason } from '@/logic/rejection';

import type { CacheName } from './localCache';
import type { Operation } from './outboxItem';

export const AFFECTED_CACHE_NAMES: Record<Operation['type'], CacheName[]> = {
  saveMeasurement: ['measurements', 'goals'],
  deleteMeasurement: ['measurements', 'goals'],
  saveWorkout: ['workouts'],
  saveWorkoutLog: ['workoutLogs'],
};

function sendRequest(firebase: FirebaseClient, operation: Operation): Promise<unknown> {
  switch (operation.type) {
    case 'saveMeasurement':
    case 'deleteMeasurement':
      return callFunction(firebase, operation.type, operation.request);
    case 'saveWorkout':
      return writeWorkout(firebase, operation.workout);
    case 'saveWorkoutLog':
      return writeWorkoutLog(firebase, operation.workoutLog);
  }
}

/** Returns why the server rejected `operation`, or null when it applied it. Throws on a transient failure. */
export async function sendOperation(
  firebase: FirebaseClient,
  operation: Operation,
): Promise<RejectionReason | null> {
  try {
    await sendRequest(firebase, operation);
    return null;
  } catch (error) {
    if (error instanceof RejectionError) return error.reason;
    throw error;
  }
}
