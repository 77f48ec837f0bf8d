import { Timestamp } from 'firebase-admin/firestore';

import { findPlan } from '@/logic/billing/products';
import { shouldReplaceEntitlement } from '@/logic/billing/shouldReplaceEntitlement';
import { isProAt, type StorePurchase } from '@/logic/entitlement';
import { RejectionError } from '@/logic/rejection';

import { runUserTransaction } from '../userTransaction';
import { claimPurchase } from './purchaseOwners';
import type { PurchaseVerifiers } from './purchaseVerifier';

/** Asks the store about a purchase and updates the entitlement. Returns whether the user is Pro. */
export async function syncPurchase(
  verifiers: PurchaseVerifiers,
  userId: string,
  { billingProvider, purchaseToken }: StorePurchase,
): Promise<boolean> {
  const verifyPurchase = verifiers.get(billingProvider);
  if (!verifyPurchase) {
    throw new RejectionError(
      'store_not_configured',
      `billingProvider "${billingProvider}" has no credentials`,
    );
  }
  const verifiedAt = Date.now();
  const subscription = await verifyPurchase(purchaseToken);
  const plan = subscription && findPlan(subscription.productId);
  if (!subscription || !plan) {
    throw new RejectionError('purchase_invalid', 'purchaseToken is not a Pro subscription');
  }

  const { purchaseId, expiresAt, willRenew, isRevoked } = subscription;
  const purchase = { billingProvider, id: purchaseId, willRenew, verifiedAt };
  const verified = { userId, isPro: !isRevoked, plan, expiresAt, purchase };

  return runUserTransaction(userId, async ({ transaction, references, entitlement: stored }) => {
    const now = Date.now();
    if (stored?.purchase?.id !== purchaseId) {
      // Not a rejection: the app must finish this transaction before StoreKit sells the plan again.
      if (expiresAt <= now) return isProAt(stored, now);
      if (isRevoked) throw new RejectionError('purchase_invalid', 'purchaseToken is revoked');
    }
    await claimPurchase(transaction, userId, subscription);
    if (!shouldReplaceEntitlement(stored, verified, now)) return isProAt(stored, now);

    transaction.set(references.entitlement, {
      ...verified,
      expiresAt: Timestamp.fromMillis(expiresAt),
      purchase: { ...purchase, verifiedAt: Timestamp.fromMillis(verifiedAt) },
    });
    return isProAt(verified, now);
  });
}
