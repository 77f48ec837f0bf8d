import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Card, EmptyState, ListRow } from '@/components/ui';
import { useIsPro } from '@/hooks/useEntitlement';
import { useAreWorkoutsLoading, useOwnWorkouts } from '@/hooks/workouts/useWorkouts';
import { openWorkoutEditor } from '@/hooks/workouts/workoutNavigation';
import { formatWorkoutSize } from '@/logic/workouts/workoutFormat';

import { CardList } from '../CardList';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';
import { WorkoutRow } from './WorkoutRow';

export function OwnWorkoutList(): ReactNode {
  const workouts = useOwnWorkouts();
  const isPro = useIsPro();
  const isLoading = useAreWorkoutsLoading();

  if (workouts.length > 0) {
    return (
      <CardList>
        {workouts.map((workout) => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            subtitle={formatWorkoutSize(workout.exercises)}
          />
        ))}
      </CardList>
    );
  }
  if (isLoading) return <WorkoutsPlaceholder />;
  // The full empty state would push the recommended plan off the screen.
  if (isPro) {
    return (
      <CardList>
        <ListRow
          icon={Plus}
          title="Create a workout"
          subtitle="Or use your plan below"
          onPress={() => openWorkoutEditor()}
        />
      </CardList>
    );
  }
  return (
    <Card>
      <EmptyState
        icon={Dumbbell}
        title="Build your first workout"
        message="List your exercises once, then tick off each set as you train."
        action={{ label: 'Create a workout', icon: Plus, onPress: () => openWorkoutEditor() }}
      />
    </Card>
  );
}
