import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Paywall } from '@/components/paywall/Paywall';
import { FREE_LIMITS } from '@/logic/freeLimits';

export default function PaywallRoute(): ReactNode {
  const params = useLocalSearchParams<{ limit?: string }>();
  return <Paywall limit={FREE_LIMITS.find((limit) => limit === params.limit)} />;
}
