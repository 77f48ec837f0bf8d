import { useMemo } from 'react';

import type { Workout } from '@/logic/workout';
import { useSessionValue } from '@/store/SessionContext';
import { selectWorkouts } from '@/sync/localView';

/** Returns the user's own and recommended workouts by name, unsent changes included. */
export function useWorkouts(): Workout[] {
  const cachedWorkouts = useSessionValue(({ cache }) => cache.workouts.value);
  const outboxItems = useSessionValue(({ outbox }) => outbox.items);
  return useMemo(
    () =>
      selectWorkouts(cachedWorkouts ?? [], outboxItems).sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
    [cachedWorkouts, outboxItems],
  );
}

export function useOwnWorkouts(): Workout[] {
  return useWorkouts().filter(({ source }) => source === 'user');
}

/** True until this device has downloaded the workouts and the logs once. */
export function useAreWorkoutsLoading(): boolean {
  return useSessionValue(({ cache }) => !cache.workouts.value || !cache.workoutLogs.value);
}
