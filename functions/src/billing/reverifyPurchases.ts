import { Timestamp } from 'firebase-admin/firestore';
import { info as logInfo } from 'firebase-functions/logger';

import { MS_PER_DAY } from '@/logic/dates';
import { entitlementSchema } from '@/logic/entitlement';
import { RejectionError } from '@/logic/rejection';

import { database } from '../database';
import { processDocuments } from '../processDocuments';
import type { PurchaseVerifiers } from './purchaseVerifier';
import { syncPurchase } from './syncPurchase';

/** Both stores retry a failed renewal for up to 60 days. */
const BILLING_RETRY_PERIOD_MS = 60 * MS_PER_DAY;

/** Asks the configured stores about every stored purchase that is active or can still renew. */
export async function reverifyPurchases(verifiers: PurchaseVerifiers): Promise<void> {
  const query = database
    .collection('entitlements')
    .where('expiresAt', '>', Timestamp.fromMillis(Date.now() - BILLING_RETRY_PERIOD_MS));

  await processDocuments(query, async (document) => {
    const { userId, purchase } = entitlementSchema.parse(document.data());
    if (!purchase || !verifiers.has(purchase.billingProvider)) return;
    const { billingProvider, id: purchaseToken } = purchase;
    try {
      await syncPurchase(verifiers, userId, { billingProvider, purchaseToken });
    } catch (error) {
      if (!(error instanceof RejectionError)) throw error;
      logInfo(`The entitlement of userId ${userId} is left to expire: ${error.reason}`);
    }
  });
}
