import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Button, Card, ListRow } from '@/components/ui';
import { PLAN_LABELS } from '@/constants/planLabels';
import { openPaywall } from '@/hooks/navigation';
import { useClockValue } from '@/hooks/useClockValue';
import { useEntitlement, useIsPro } from '@/hooks/useEntitlement';
import { describePlanStatus } from '@/logic/billing/describePlanStatus';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function PlanCard(): ReactNode {
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const timeZone = useClockValue((clock) => clock.getTimeZone());
  const proTitle = entitlement?.plan ? `Pro · ${PLAN_LABELS[entitlement.plan].name}` : 'Pro';
  // A lapsed subscription that will renew is one whose payment the store is still retrying.
  const hasSubscription = isPro || entitlement?.purchase?.willRenew;

  return (
    <Card>
      <ListRow
        icon={Zap}
        iconColor={isPro ? 'accent' : 'textSecondary'}
        title={isPro ? proTitle : 'Free plan'}
        subtitle={describePlanStatus(entitlement, isPro, timeZone)}
      />
      {!isPro && <Button label="See Pro plans" isCompact onPress={() => openPaywall()} />}
      {hasSubscription && <ManageSubscriptionButton />}
    </Card>
  );
}
