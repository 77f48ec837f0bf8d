import type { StoreSubscription } from '../../functions/src/billing/purchaseVerifier';
import { fakeSubscriptionSchema } from '../account/fakePurchase';

/** Accepts whatever state dev/fakeBilling.ts encoded in `purchaseToken`. */
export async function verifyFakePurchase(purchaseToken: string): Promise<StoreSubscription> {
  return fakeSubscriptionSchema.parse(JSON.parse(purchaseToken));
}
