import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export default function ProfileRoute(): ReactNode {
  return <Screen header={<TabHeader title="Profile" />} />;
}
