import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function HomeRoute(): ReactNode {
  return <Screen header={<TabHeader title="Leapmark" />} />;
}
