import { useMemo } from 'react';

import type { WorkoutLog } from '@/logic/workout';
import { useSessionValue } from '@/store/SessionContext';
import { selectWorkoutLogs } from '@/sync/localView';

/** Returns every log in chronological order, unsent ones included. The free window is not applied. */
export function useWorkoutLogs(): WorkoutLog[] {
  const cachedLogs = useSessionValue(({ cache }) => cache.workoutLogs.value);
  const outboxItems = useSessionValue(({ outbox }) => outbox.items);
  return useMemo(() => selectWorkoutLogs(cachedLogs ?? [], outboxItems), [cachedLogs, outboxItems]);
}
