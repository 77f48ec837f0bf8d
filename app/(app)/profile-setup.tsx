import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function ProfileSetupRoute(): ReactNode {
  return <Screen header={<TabHeader title="Your profile" />} />;
}
