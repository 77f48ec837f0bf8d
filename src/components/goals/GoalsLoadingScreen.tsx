import type { ReactNode } from 'react';

import { Card, Screen, ScreenHeader, Skeleton } from '@/components/ui';

export function GoalsLoadingScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Goals" />}>
      <Card accessible aria-label="Loading your goals">
        <Skeleton height={20} width="60%" />
        <Skeleton height={16} width="80%" />
        <Skeleton height={8} />
      </Card>
    </Screen>
  );
}
