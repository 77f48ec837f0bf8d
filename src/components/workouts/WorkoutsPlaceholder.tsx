import type { ReactNode } from 'react';

import { FirstDownloadPlaceholder } from '@/components/home/FirstDownloadPlaceholder';

import { ListSkeleton } from './ListSkeleton';

/** Shown until this device has downloaded the workouts and the logs once. */
export function WorkoutsPlaceholder(): ReactNode {
  return (
    <FirstDownloadPlaceholder
      skeleton={<ListSkeleton label="Loading your workouts" />}
      failureTitle="Your workouts haven’t loaded"
    />
  );
}
