import type { ReactNode } from 'react';

import { SportStep } from '@/components/setup/SportStep';

export default function SportStepRoute(): ReactNode {
  return <SportStep />;
}
