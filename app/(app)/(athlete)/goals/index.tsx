import type { ReactNode } from 'react';

import { GoalListScreen } from '@/components/goals/GoalListScreen';
import { GoalsLoadingScreen } from '@/components/goals/GoalsLoadingScreen';
import { useIsGoalDataLoading } from '@/hooks/goals/useIsGoalDataLoading';

export default function GoalsRoute(): ReactNode {
  return useIsGoalDataLoading() ? <GoalsLoadingScreen /> : <GoalListScreen />;
}
