import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/store/ServicesContext';
import { useSessionValue } from '@/store/SessionContext';
import { coalesceCalls } from '@/sync/coalesceCalls';

import { useEntitlement, useIsPro } from '../useEntitlement';
import { useSyncPurchases } from './useSyncPurchases';

/**
 * Sends the store's current purchases to the server on start, reconnect and foreground, and when a
 * renewal falls due. That settles renewals, approvals and interrupted purchases.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const syncPurchases = useSyncPurchases();
  const isOnline = useSessionValue((session) => session.isOnline);
  const willRenew = useEntitlement()?.purchase?.willRenew ?? false;
  const isRenewalDue = !useIsPro() && willRenew;

  useEffect(() => {
    if (!isOnline) return;
    let isActive = true;
    const syncEntitlement = coalesceCalls(async () => {
      try {
        await syncPurchases(await billing.getEntitlement());
      } catch (error) {
        // The user did not ask for this sync. Restore repeats it and shows the cause.
        if (isActive) console.warn('The entitlement sync failed', error);
      }
    });
    void syncEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void syncEntitlement();
    });
    return () => {
      isActive = false;
      subscription.remove();
    };
  }, [billing, syncPurchases, isOnline, isRenewalDue]);
}
