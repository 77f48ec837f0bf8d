import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { useAreWorkoutsLoading } from '@/hooks/workouts/useWorkouts';
import { returnToWorkouts } from '@/hooks/workouts/workoutNavigation';
import { FREE_HISTORY_DAY_COUNT } from '@/logic/freeLimits';

import { ListSkeleton } from './ListSkeleton';
import { WorkoutsPlaceholder } from './WorkoutsPlaceholder';

const BACK_ACTION = { label: 'Back to Workouts', onPress: returnToWorkouts };

const STATES = {
  missing: {
    icon: SearchX,
    title: 'This workout is gone',
    message: 'It was deleted, or your plan has changed.',
    action: BACK_ACTION,
  },
  logMissing: {
    icon: SearchX,
    title: 'This log is gone',
    message: 'It was deleted on this phone or another one.',
    action: BACK_ACTION,
  },
  unreadable: {
    icon: TriangleAlert,
    title: 'This workout couldn’t be opened',
    message: 'Your phone’s storage didn’t respond. Go back and try again.',
    action: BACK_ACTION,
  },
  planLocked: {
    icon: Lock,
    title: 'This workout is part of Pro',
    message: 'Your logs are kept. Get Pro to train with your plan again.',
    action: { label: 'Unlock with Pro', onPress: () => openPaywall('workouts') },
  },
  historyLocked: {
    icon: Lock,
    title: 'This log is kept safe',
    message: `The free plan shows the last ${FREE_HISTORY_DAY_COUNT} days. Pro shows them all.`,
    action: { label: 'Unlock with Pro', onPress: () => openPaywall('history') },
  },
} satisfies Record<string, ComponentProps<typeof EmptyState>>;

interface Props {
  title?: string;
  reason: keyof typeof STATES | 'loading';
}

/** Shown in place of a workout or a log that cannot be opened. */
export function UnavailableScreen({ title = 'Workout', reason }: Props): ReactNode {
  const areWorkoutsLoading = useAreWorkoutsLoading();

  function renderContent(): ReactNode {
    if (areWorkoutsLoading) return <WorkoutsPlaceholder />;
    if (reason === 'loading') return <ListSkeleton label="Loading the workout" />;
    return <EmptyState {...STATES[reason]} />;
  }

  return <Screen header={<ScreenHeader title={title} />}>{renderContent()}</Screen>;
}
