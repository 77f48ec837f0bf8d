import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { APP_STORE } from '@/logic/billing/products';
import { useServices } from '@/store/ServicesContext';

export function ManageSubscriptionButton(): ReactNode {
  const { billing } = useServices();
  const purchase = useEntitlement()?.purchase;
  const openStore = useAsyncAction(() => billing.openSubscriptionSettings());

  if (purchase && purchase.billingProvider !== billing.billingProvider) {
    const storeName = purchase.billingProvider === APP_STORE ? 'the App Store' : 'Google Play';
    return <Notice message={`You subscribed through ${storeName}. Change or cancel it there.`} />;
  }
  return (
    <>
      {openStore.error !== null && (
        <Notice
          severity="error"
          message="The store couldn’t be opened. Look for Subscriptions in its app."
        />
      )}
      <Button
        label="Manage subscription"
        variant="secondary"
        icon={ExternalLink}
        isCompact
        onPress={openStore.run}
      />
    </>
  );
}
