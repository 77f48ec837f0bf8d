import type { ReactNode } from 'react';

import { JumpStep } from '@/components/setup/JumpStep';

export default function JumpStepRoute(): ReactNode {
  return <JumpStep />;
}
