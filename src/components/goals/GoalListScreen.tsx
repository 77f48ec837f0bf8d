import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Fragment, type ReactNode } from 'react';

import { Button, EmptyState, Screen, ScreenHeader, SectionLabel } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { useGoals } from '@/hooks/useGoals';
import { groupGoalsByState, isGoalLimitReached, type GoalState } from '@/logic/goals/goalState';

import { GoalCard } from './GoalCard';
import { GoalLimitUpsell } from './GoalLimitUpsell';

const SECTION_TITLES: Record<GoalState, string> = {
  active: 'Active',
  paused: 'Paused',
  achieved: 'Achieved',
  archived: 'Archived',
};

export function GoalListScreen(): ReactNode {
  const { goals, activeGoals } = useGoals();
  const isLimitReached = isGoalLimitReached(activeGoals, useIsPro());

  return (
    <Screen
      header={<ScreenHeader title="Goals" />}
      footer={
        <Button
          label="New goal"
          icon={isLimitReached ? Lock : Plus}
          onPress={() => (isLimitReached ? openPaywall('goals') : router.navigate('/goals/edit'))}
        />
      }
    >
      {goals.length === 0 && (
        <EmptyState
          icon={Target}
          color="success"
          title="No goals yet"
          message="Pick a target, and Leapmark works out when you’ll reach it from your own pace."
        />
      )}
      {groupGoalsByState(goals, activeGoals).map((section) => (
        <Fragment key={section.state}>
          <SectionLabel>{SECTION_TITLES[section.state]}</SectionLabel>
          {section.goals.map((goal) => (
            <GoalCard
              key={goal.id}
              goal={goal}
              state={section.state}
              onPress={() => router.navigate({ pathname: '/goals/edit', params: { id: goal.id } })}
            />
          ))}
          {section.state === 'paused' && <GoalLimitUpsell />}
        </Fragment>
      ))}
    </Screen>
  );
}
