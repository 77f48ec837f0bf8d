import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { GoalCard, GoalCardSkeleton } from '@/components/goals/GoalCard';
import { Card, ListRow, SectionLabel } from '@/components/ui';
import { useGoals } from '@/hooks/useGoals';

export function HomeGoals(): ReactNode {
  const { isLoading, goals, activeGoals } = useGoals();
  if (isLoading) return <GoalCardSkeleton />;

  const hasGoals = goals.length > 0;
  return (
    <>
      <SectionLabel>{activeGoals.length > 1 ? 'Your goals' : 'Your goal'}</SectionLabel>
      {activeGoals.map((goal) => (
        <GoalCard
          key={goal.id}
          goal={goal}
          state="active"
          onPress={() => router.navigate('/goals')}
        />
      ))}
      {activeGoals.length === 0 && (
        <Card>
          <ListRow
            icon={Target}
            iconColor="success"
            title={hasGoals ? 'Set your next goal' : 'Set a goal'}
            subtitle="See when you’ll get there"
            onPress={() => router.navigate(hasGoals ? '/goals' : '/goals/edit')}
          />
        </Card>
      )}
    </>
  );
}
