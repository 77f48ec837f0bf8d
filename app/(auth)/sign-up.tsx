import type { ReactNode } from 'react';

import { CredentialsScreen } from '@/components/onboarding/CredentialsScreen';

export default function SignUpRoute(): ReactNode {
  return <CredentialsScreen mode="signUp" />;
}
