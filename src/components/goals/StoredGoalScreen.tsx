import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useGoals } from '@/hooks/useGoals';

import { AchievedGoalScreen } from './AchievedGoalScreen';
import { GoalFormScreen } from './GoalFormScreen';

export function StoredGoalScreen({ goalId }: { goalId: string }): ReactNode {
  const { goals } = useGoals();
  // Read once, so that neither a sync nor the screen's own change replaces an open form.
  const [goal] = useState(() => goals.find(({ id }) => id === goalId));

  if (goal?.status === 'achieved') return <AchievedGoalScreen goal={goal} />;
  if (goal) return <GoalFormScreen goal={goal} initialMetric={goal.metric} />;
  return (
    <Screen header={<ScreenHeader title="Goal" />}>
      <EmptyState
        icon={Target}
        title="This goal is gone"
        message="It may have been deleted on another phone."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
