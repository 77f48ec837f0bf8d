import type { ReactNode } from 'react';

import { EstimateStep } from '@/components/setup/EstimateStep';

export default function EstimateStepRoute(): ReactNode {
  return <EstimateStep />;
}
