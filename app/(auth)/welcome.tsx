import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/components/onboarding/WelcomeScreen';

export default function WelcomeRoute(): ReactNode {
  return <WelcomeScreen />;
}
