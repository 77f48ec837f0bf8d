import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkoutEditorScreen } from '@/components/workouts/editor/WorkoutEditorScreen';
import { UnavailableScreen } from '@/components/workouts/UnavailableScreen';
import { useRetainedDocument } from '@/hooks/workouts/useRetainedDocument';
import { useOwnWorkouts } from '@/hooks/workouts/useWorkouts';

export default function WorkoutEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const workout = useRetainedDocument(useOwnWorkouts(), id);

  if (id !== undefined && !workout) return <UnavailableScreen reason="missing" />;
  return <WorkoutEditorScreen key={id} workout={workout} />;
}
