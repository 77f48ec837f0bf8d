import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { releasePurchases } from '../billing/purchaseOwners';
import { database, getUserReferences } from '../database';

/** At the default of 500, years of history take longer than the app's request timeout. */
const DELETES_PER_S = 5000;

const userNotFoundSchema = z.object({ code: z.literal('auth/user-not-found') });

/** Carries out the user's pending deletion request. Safe to repeat after an interruption. */
export async function deleteAccount(userId: string): Promise<void> {
  const references = getUserReferences(userId);
  const bulkWriter = database.bulkWriter({ throttling: { initialOpsPerSecond: DELETES_PER_S } });
  await database.recursiveDelete(references.profile, bulkWriter).finally(() => bulkWriter.close());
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
