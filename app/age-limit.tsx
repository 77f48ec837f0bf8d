import type { ReactNode } from 'react';

import { AgeLimitScreen } from '@/components/onboarding/AgeLimitScreen';

/** Outside both guarded groups, because it opens while the deleted account is being signed out. */
export default function AgeLimitRoute(): ReactNode {
  return <AgeLimitScreen />;
}
