import { useMeasurements } from '@/store/MeasurementsContext';

import { useGoals } from '../useGoals';

/** A goal's progress and estimate would be wrong until the measurements have loaded too. */
export function useIsGoalDataLoading(): boolean {
  const goals = useGoals();
  const measurements = useMeasurements();
  return goals.isLoading || measurements.isLoading;
}
