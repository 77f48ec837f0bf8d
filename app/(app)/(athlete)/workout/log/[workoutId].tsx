import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LogScreen } from '@/components/workouts/log/LogScreen';
import { UnavailableScreen } from '@/components/workouts/UnavailableScreen';
import { useInitialDraft } from '@/hooks/workouts/useInitialDraft';

export default function LogRoute(): ReactNode {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const initialDraft = useInitialDraft(workoutId);

  if (initialDraft.status !== 'ready') return <UnavailableScreen reason={initialDraft.status} />;
  return <LogScreen initialDraft={initialDraft.draft} />;
}
