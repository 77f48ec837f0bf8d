import { verifyFakePurchase } from './verifyFakePurchase';
import { defineSyncEntitlement } from '../../functions/src/billing/syncEntitlement';
import { FAKE_BILLING_PROVIDER } from '../account/fakePurchase';

export * from '../../functions/src/callables';

export const syncEntitlement = defineSyncEntitlement(
  async () => new Map([[FAKE_BILLING_PROVIDER, verifyFakePurchase]]),
);
