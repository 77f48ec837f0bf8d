import type { Transaction } from 'firebase-admin/firestore';

import { entitlementSchema, type Entitlement } from '@/logic/entitlement';
import { profileSchema, type Profile } from '@/logic/profile';
import { RejectionError } from '@/logic/rejection';

import { database, getUserReferences, type UserReferences } from './database';

export interface UserTransaction {
  transaction: Transaction;
  references: UserReferences;
  profile: Profile;
  entitlement: Entitlement | null;
}

/** Runs `operation` in a transaction for a user who has a profile and has not requested deletion. */
export function runUserTransaction<Result>(
  userId: string,
  operation: (context: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const references = getUserReferences(userId);
  return database.runTransaction(async (transaction) => {
    const [deletionRequest, profile, entitlement] = await transaction.getAll(
      references.deletionRequest,
      references.profile,
      references.entitlement,
    );
    // An ID token stays valid for up to an hour after its account is deleted.
    if (deletionRequest?.exists)
      throw new RejectionError('account_deleted', `userId ${userId} has a deletion request`);
    if (!profile?.exists)
      throw new RejectionError('profile_missing', `userId ${userId} has no profile`);

    return operation({
      transaction,
      references,
      profile: profileSchema.parse(profile.data()),
      entitlement: entitlement?.exists ? entitlementSchema.parse(entitlement.data()) : null,
    });
  });
}
