import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function WorkoutsRoute(): ReactNode {
  return <Screen header={<TabHeader title="Workouts" />} />;
}
