import { useMemo } from 'react';

import type { LocalDate } from '@/logic/dates';
import { calculateStreak } from '@/logic/streak';
import { useMeasurements } from '@/store/MeasurementsContext';

import { useToday } from './useToday';
import { useWorkoutLogs } from './workouts/useWorkoutLogs';
import { useAreWorkoutsLoading } from './workouts/useWorkouts';

/** Returns the dates with a log or a measurement. An unsent one counts unless it was rejected. */
export function useActiveDates(): ReadonlySet<LocalDate> {
  const { histories, pendingMeasurements } = useMeasurements();
  const logs = useWorkoutLogs();
  return useMemo(() => {
    const activities = [
      ...logs,
      ...Object.values(histories).flat(),
      ...pendingMeasurements.filter(({ rejectionReason }) => rejectionReason === null),
    ];
    return new Set(activities.map(({ localDate }) => localDate));
  }, [logs, histories, pendingMeasurements]);
}

export function useStreak(): number {
  const activeDates = useActiveDates();
  const today = useToday();
  return useMemo(() => calculateStreak(activeDates, today), [activeDates, today]);
}

/** True while `useStreak` may be too low, because part of the history has never been downloaded. */
export function useIsStreakLoading(): boolean {
  const areMeasurementsLoading = useMeasurements().isLoading;
  const areWorkoutsLoading = useAreWorkoutsLoading();
  return areMeasurementsLoading || areWorkoutsLoading;
}
