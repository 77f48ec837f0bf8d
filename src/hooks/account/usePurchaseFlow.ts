import { useState } from 'react';

import { getAccountToken } from '@/logic/billing/accountToken';
import type { Plan, StorePurchase } from '@/logic/entitlement';
import { getRejectionReason } from '@/logic/rejection';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import { useAsyncAction } from '../useAsyncAction';
import { useSyncPurchases } from './useSyncPurchases';

export type PurchaseStatus =
  | 'idle'
  | 'buying'
  | 'restoring'
  | 'confirming'
  | 'cancelled'
  | 'denied'
  | 'pending'
  | 'store_failed'
  | 'unconfirmed'
  | 'no_subscription'
  | 'owned_by_other_user';

export interface PurchaseFlow {
  status: PurchaseStatus;
  isRunning: boolean;
  buyPlan(plan: Plan): Promise<void>;
  restorePurchases(): Promise<void>;
  /** For the status `unconfirmed`: the store has a purchase that the server has not recorded. */
  retryConfirmation(): Promise<void>;
}

/** A success has no status of its own: it shows as a change of `useIsPro`. */
export function usePurchaseFlow(): PurchaseFlow {
  const { billing } = useServices();
  const { userId } = useSession();
  const syncPurchases = useSyncPurchases();
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  const action = useAsyncAction(
    async (runningStatus: PurchaseStatus, runStep: () => Promise<PurchaseStatus>) => {
      setStatus(runningStatus);
      setStatus(await runStep());
    },
  );

  async function confirmPurchases(purchases: StorePurchase[]): Promise<PurchaseStatus> {
    try {
      return (await syncPurchases(purchases)) ? 'idle' : 'no_subscription';
    } catch (error) {
      const reason = getRejectionReason(error);
      if (reason === 'purchase_owned_by_other_user') return 'owned_by_other_user';
      return reason === 'purchase_invalid' ? 'no_subscription' : 'unconfirmed';
    }
  }

  async function buyPlan(plan: Plan): Promise<PurchaseStatus> {
    const result = await billing.buy(plan, getAccountToken(userId));
    if (result.status !== 'purchased') return result.status;
    setStatus('confirming');
    const confirmedStatus = await confirmPurchases([result.purchase]);
    // A store's server can learn of a new purchase later than the phone does.
    return confirmedStatus === 'no_subscription' ? 'unconfirmed' : confirmedStatus;
  }

  async function restorePurchases(): Promise<PurchaseStatus> {
    const purchases = await billing.restore();
    return purchases ? confirmPurchases(purchases) : 'idle';
  }

  return {
    status: action.error === null ? status : 'store_failed',
    isRunning: action.isRunning,
    buyPlan: (plan) => action.run('buying', () => buyPlan(plan)),
    restorePurchases: () => action.run('restoring', restorePurchases),
    retryConfirmation: () =>
      action.run('confirming', async () => confirmPurchases(await billing.getEntitlement())),
  };
}
