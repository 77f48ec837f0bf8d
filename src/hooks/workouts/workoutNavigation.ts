// `navigate` does not push the current route again, so a double tap opens one screen.
import { router } from 'expo-router';

export function openWorkout(id: string): void {
  router.navigate({ pathname: '/workout/[id]', params: { id } });
}

export function openWorkoutEditor(id?: string): void {
  router.navigate({ pathname: '/workout/edit', params: id ? { id } : {} });
}

/** Resumes the workout's draft, or starts a new log. */
export function startWorkout(workoutId: string): void {
  router.navigate({ pathname: '/workout/log/[workoutId]', params: { workoutId } });
}

export function openLogHistory(): void {
  router.navigate('/workout/history');
}

export function openSavedLog(id: string): void {
  router.navigate({ pathname: '/workout/history/[id]', params: { id } });
}

export function returnToWorkouts(): void {
  router.dismissTo('/workouts');
}
