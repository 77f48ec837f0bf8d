import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function WelcomeRoute(): ReactNode {
  return <Screen header={<TabHeader title="Leapmark" />} />;
}
