import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { releasePurchases } from '../billing/purchaseOwners';
import { database, getUserReferences } from '../database';

const userNotFoundSchema = z.object({ code: z.literal('auth/user-not-found') });

/** Carries out the user's pending deletion request. Safe to repeat after an interruption. */
export async function deleteAccount(userId: string): Promise<void> {
  const references = getUserReferences(userId);
  await database.recursiveDelete(references.profile);
  await references.entitlement.delete();
  await releasePurchases(userId);
  // The Auth account goes last, so that its owner can still sign in to repeat a failed request.
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!userNotFoundSchema.safeParse(error).success) throw error;
  }
  await references.deletionRequest.update({ status: 'done' });
}
