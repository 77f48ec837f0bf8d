import { defineJsonSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import type { PurchaseVerifiers } from './billing/purchaseVerifier';
import { reverifyPurchases } from './billing/reverifyPurchases';
import { defineSyncEntitlement } from './billing/syncEntitlement';

export * from './account/resumeDeletions';
export * from './callables';

/** billing/storeSettings.ts describes its JSON. */
const storeSettings = defineJsonSecret('STORE_SETTINGS');

/** Every function starts by loading this file, so the stores' libraries are imported on demand. */
async function loadVerifiers(): Promise<PurchaseVerifiers> {
  const { createStoreVerifiers } = await import('./billing/createStoreVerifiers');
  return createStoreVerifiers(storeSettings.value());
}

export const syncEntitlement = defineSyncEntitlement(loadVerifiers, { secrets: [storeSettings] });

export const reverifyEntitlements = onSchedule(
  { schedule: 'every day 04:00', timeoutSeconds: 1800, retryCount: 2, secrets: [storeSettings] },
  async () => reverifyPurchases(await loadVerifiers()),
);
