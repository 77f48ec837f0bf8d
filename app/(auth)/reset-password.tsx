import type { ReactNode } from 'react';

import { PasswordResetScreen } from '@/components/onboarding/PasswordResetScreen';

export default function PasswordResetRoute(): ReactNode {
  return <PasswordResetScreen />;
}
