import type { ReactNode } from 'react';

import { ReachStep } from '@/components/setup/ReachStep';

export default function ReachStepRoute(): ReactNode {
  return <ReachStep />;
}
