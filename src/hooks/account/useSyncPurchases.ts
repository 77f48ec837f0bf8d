import { useCallback } from 'react';

import { callFunction } from '@/firebase/callFunction';
import type { StorePurchase } from '@/logic/entitlement';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

/**
 * The returned function has the server verify `purchases`, and returns whether one of them left the
 * user on Pro. If none did, it rejects with the first failure.
 */
export function useSyncPurchases(): (purchases: StorePurchase[]) => Promise<boolean> {
  const { firebase, billing } = useServices();
  const session = useSession();

  return useCallback(
    async (purchases) => {
      async function syncPurchase(purchase: StorePurchase): Promise<boolean> {
        const { isPro } = await callFunction(firebase, 'syncEntitlement', purchase);
        // Google Play refunds an unfinished purchase, so nobody pays for one that was not recorded.
        await Promise.all([billing.finishPurchase(purchase), session.download(['entitlement'])]);
        return isPro;
      }

      const results = await Promise.allSettled(purchases.map(syncPurchase));
      if (results.some((result) => result.status === 'fulfilled' && result.value)) return true;
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      return false;
    },
    [firebase, billing, session],
  );
}
