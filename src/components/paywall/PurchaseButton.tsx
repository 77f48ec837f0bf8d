import type { ReactNode } from 'react';

import { AppText, Button } from '@/components/ui';
import { PLAN_LABELS } from '@/constants/planLabels';
import type { PurchaseFlow } from '@/hooks/account/usePurchaseFlow';
import type { PlanOffer } from '@/logic/billing/planOffer';

interface Props {
  /** Undefined while the prices load. */
  offer: PlanOffer | undefined;
  flow: PurchaseFlow;
}

/** The paywall's main action. Buy has the renewal terms of `offer` directly below it. */
export function PurchaseButton({ offer, flow }: Props): ReactNode {
  switch (flow.status) {
    case 'buying':
      return <Button label="Waiting for the store" isLoading />;
    case 'confirming':
      return <Button label="Confirming your purchase" isLoading />;
    case 'unconfirmed':
      return <Button label="Check again" onPress={flow.retryConfirmation} />;
    default:
      return (
        <>
          <Button
            label={offer ? `Buy ${offer.plan} plan` : 'Buy'}
            disabled={!offer || flow.isRunning}
            onPress={() => offer && flow.buyPlan(offer.plan)}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {offer
              ? `Renews at ${offer.displayPrice} a ${PLAN_LABELS[offer.plan].period} until you cancel.`
              : 'Getting prices from the store…'}
          </AppText>
        </>
      );
  }
}
