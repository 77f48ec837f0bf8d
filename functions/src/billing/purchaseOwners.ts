import { createHash } from 'node:crypto';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getAccountToken } from '@/logic/billing/accountToken';
import { RejectionError } from '@/logic/rejection';

import { database, getUserReferences } from '../database';
import type { StoreSubscription } from './purchaseVerifier';

/** Holds `{ userId }` under the SHA-256 hash of each purchase id. No client can read it. */
const purchaseOwners = database.collection('purchaseOwners');

async function hasExistingBuyer(accountToken: string | null): Promise<boolean> {
  if (accountToken === null) return false;
  const query = database.collection('deletionRequests').where('accountToken', '==', accountToken);
  return (await query.get()).empty;
}

async function removeFromEntitlement(
  transaction: Transaction,
  userId: string,
  purchaseId: string,
): Promise<void> {
  const entitlement = await transaction.get(getUserReferences(userId).entitlement);
  if (entitlement.get('purchase.id') !== purchaseId) return;
  transaction.update(entitlement.ref, { isPro: false, purchase: FieldValue.delete() });
}

/**
 * Makes `userId` the purchase's only owner, or rejects. A purchase belongs to the account that paid
 * for it last. If it names no existing account, it belongs to the first user who presents it.
 */
export async function claimPurchase(
  transaction: Transaction,
  userId: string,
  { purchaseId, accountToken }: StoreSubscription,
): Promise<void> {
  const ownerReference = purchaseOwners.doc(createHash('sha256').update(purchaseId).digest('hex'));
  const ownerId: string | undefined = (await transaction.get(ownerReference)).get('userId');
  const hasOtherOwner = ownerId !== undefined && ownerId !== userId;

  const isBuyer = accountToken === getAccountToken(userId);
  if (!isBuyer && (hasOtherOwner || (await hasExistingBuyer(accountToken)))) {
    throw new RejectionError(
      'purchase_owned_by_other_user',
      `The purchase does not belong to userId ${userId}`,
    );
  }
  // The App Store keeps the purchase id when one Apple account subscribes again as another user.
  if (hasOtherOwner) await removeFromEntitlement(transaction, ownerId, purchaseId);
  transaction.set(ownerReference, { userId });
}

export async function releasePurchases(userId: string): Promise<void> {
  const owners = await purchaseOwners.where('userId', '==', userId).get();
  await Promise.all(owners.docs.map((owner) => owner.ref.delete()));
}
