import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/workouts/UnavailableScreen';
import { WorkoutScreen } from '@/components/workouts/WorkoutScreen';
import { useIsPro } from '@/hooks/useEntitlement';
import { useWorkouts } from '@/hooks/workouts/useWorkouts';
import { isWorkoutLocked } from '@/logic/workouts/recommendedPlan';

export default function WorkoutRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const workout = useWorkouts().find(({ id }) => id === params.id);
  const isPro = useIsPro();

  if (!workout) return <UnavailableScreen reason="missing" />;
  if (isWorkoutLocked(workout, isPro)) return <UnavailableScreen reason="planLocked" />;
  return <WorkoutScreen workout={workout} />;
}
