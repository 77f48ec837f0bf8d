import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, Screen, SectionLabel, TabHeader } from '@/components/ui';
import { DraftCards } from '@/components/workouts/tab/DraftCards';
import { LockedPlanCard } from '@/components/workouts/tab/LockedPlanCard';
import { OwnWorkoutList } from '@/components/workouts/tab/OwnWorkoutList';
import { RecentLogs } from '@/components/workouts/tab/RecentLogs';
import { RecommendedPlan } from '@/components/workouts/tab/RecommendedPlan';
import { WeekCard } from '@/components/workouts/tab/WeekCard';
import { useIsPro } from '@/hooks/useEntitlement';
import { openWorkoutEditor } from '@/hooks/workouts/workoutNavigation';

export default function WorkoutsRoute(): ReactNode {
  const isPro = useIsPro();
  const newButton = (
    <Button
      label="New"
      aria-label="New workout"
      icon={Plus}
      variant="secondary"
      isCompact
      onPress={() => openWorkoutEditor()}
    />
  );
  return (
    <Screen header={<TabHeader title="Workouts" trailing={newButton} />}>
      <DraftCards />
      <WeekCard />
      <SectionLabel>Your workouts</SectionLabel>
      <OwnWorkoutList />
      <SectionLabel>Recommended</SectionLabel>
      {isPro ? <RecommendedPlan /> : <LockedPlanCard />}
      <RecentLogs />
    </Screen>
  );
}
