import type { ReactNode } from 'react';

import { CredentialsScreen } from '@/components/onboarding/CredentialsScreen';

export default function SignInRoute(): ReactNode {
  return <CredentialsScreen mode="signIn" />;
}
