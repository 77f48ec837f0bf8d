import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { AppText, Button, Card, ListRow, Screen, ScreenHeader } from '@/components/ui';
import { usePlanOffers } from '@/hooks/account/usePlanOffers';
import { usePurchaseFlow } from '@/hooks/account/usePurchaseFlow';
import type { Plan } from '@/logic/entitlement';
import type { FreeLimit } from '@/logic/freeLimits';

import { PaywallHero } from './PaywallHero';
import { PlanComparison } from './PlanComparison';
import { PlanSelector, PlanSelectorSkeleton } from './PlanSelector';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseNotice } from './PurchaseNotice';

/** To keep the prices in view, a shorter window omits the drawing and shows the plans first. */
const MIN_TALL_WINDOW_HEIGHT = 780;

const RENEWAL_TERMS =
  'Billed to your store account. To stop a renewal, cancel in the store at least 24 hours before it. Your data stays if Pro ends.';

export function OfferScreen({ limit }: { limit?: FreeLimit }): ReactNode {
  const { offers, isStoreUnavailable, reloadOffers } = usePlanOffers();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const flow = usePurchaseFlow();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);
  const offer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  function renderPlans(): ReactNode {
    if (isStoreUnavailable) {
      return (
        <Card accessible role="alert">
          <ListRow
            icon={CloudOff}
            iconColor="error"
            title="The store isn’t available"
            subtitle="Check your connection and that you’re signed in to the store."
          />
        </Card>
      );
    }
    if (!offers || !offer) return <PlanSelectorSkeleton />;
    return (
      <PlanSelector
        offers={offers}
        selectedPlan={offer.plan}
        isDisabled={flow.isRunning || flow.status === 'unconfirmed'}
        onSelect={setSelectedPlan}
      />
    );
  }

  const restoreButton = (
    <Button
      label="Restore"
      variant="secondary"
      isCompact
      disabled={flow.isRunning}
      isLoading={flow.status === 'restoring'}
      onPress={flow.restorePurchases}
    />
  );
  const footer = (
    <>
      <PurchaseNotice status={flow.status} />
      {isStoreUnavailable ? (
        <Button label="Try again" onPress={reloadOffers} />
      ) : (
        <PurchaseButton offer={offer} flow={flow} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Leapmark Pro" trailing={restoreButton} />} footer={footer}>
      <PaywallHero limit={limit} hasDrawing={isTallWindow} />
      {isTallWindow && <PlanComparison limit={limit} />}
      {renderPlans()}
      {!isTallWindow && <PlanComparison limit={limit} />}
      <View>
        <AppText variant="caption" color="textSecondary" align="center">
          {RENEWAL_TERMS}
        </AppText>
        <LegalLinks />
      </View>
    </Screen>
  );
}
