import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import type { Workout, WorkoutLog } from '@/logic/workout';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export function writeWorkout({ firestore }: FirebaseClient, workout: Workout): Promise<void> {
  const reference = doc(firestore, 'users', workout.userId, 'workouts', workout.id);
  return awaitResponse(setDoc(reference, { ...workout, updatedAt: serverTimestamp() }));
}

export function writeWorkoutLog({ firestore }: FirebaseClient, log: WorkoutLog): Promise<void> {
  const reference = doc(firestore, 'users', log.userId, 'workoutLogs', log.id);
  const performedAt = new Date(log.performedAt);
  return awaitResponse(setDoc(reference, { ...log, performedAt, updatedAt: serverTimestamp() }));
}
