import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function ProgressRoute(): ReactNode {
  return <Screen header={<TabHeader title="Progress" />} />;
}
