import type { ReactNode } from 'react';

import { FirstDownloadPlaceholder } from '@/components/home/FirstDownloadPlaceholder';
import { Screen, ScreenHeader } from '@/components/ui';

import { GoalCardSkeleton } from './GoalCard';

export function GoalsLoadingScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Goals" />}>
      <FirstDownloadPlaceholder
        skeleton={<GoalCardSkeleton />}
        failureTitle="Your goals haven’t loaded"
      />
    </Screen>
  );
}
