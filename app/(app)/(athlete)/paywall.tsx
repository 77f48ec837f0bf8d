import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export default function PaywallRoute(): ReactNode {
  return <Screen header={<ScreenHeader title="Leapmark Pro" />} />;
}
