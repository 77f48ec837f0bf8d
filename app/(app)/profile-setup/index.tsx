import type { ReactNode } from 'react';

import { BirthDateStep } from '@/components/setup/BirthDateStep';

export default function BirthDateStepRoute(): ReactNode {
  return <BirthDateStep />;
}
