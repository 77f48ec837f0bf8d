import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GoalFormScreen } from '@/components/goals/GoalFormScreen';
import { GoalsLoadingScreen } from '@/components/goals/GoalsLoadingScreen';
import { StoredGoalScreen } from '@/components/goals/StoredGoalScreen';
import { useIsGoalDataLoading } from '@/hooks/goals/useIsGoalDataLoading';
import { metricSchema } from '@/logic/metrics';

export default function GoalEditorRoute(): ReactNode {
  const { id, metric } = useLocalSearchParams<{ id?: string; metric?: string }>();
  const isLoading = useIsGoalDataLoading();

  if (isLoading) return <GoalsLoadingScreen />;
  if (id) return <StoredGoalScreen key={id} goalId={id} />;
  return <GoalFormScreen initialMetric={metricSchema.catch('standing').parse(metric)} />;
}
