import type { CallableFunction, CallableOptions } from 'firebase-functions/https';

import type { CallableResponse } from '@/logic/callables';

import { defineCallable } from '../defineCallable';
import type { PurchaseVerifiers } from './purchaseVerifier';
import { syncPurchase } from './syncPurchase';

export function defineSyncEntitlement(
  loadVerifiers: () => Promise<PurchaseVerifiers>,
  options?: CallableOptions,
): CallableFunction<unknown, Promise<CallableResponse<'syncEntitlement'>>> {
  return defineCallable(
    'syncEntitlement',
    async (purchase, userId) => ({
      isPro: await syncPurchase(await loadVerifiers(), userId, purchase),
    }),
    options,
  );
}
