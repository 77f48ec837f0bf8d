import { callFunction } from '@/firebase/callFunction';
import type { FirebaseClient } from '@/firebase/client';
import { fetchDeletionStatus } from '@/firebase/deletionStatus';
import { RejectionError } from '@/logic/rejection';

/** Throws the rejection `account_deleted` when the signed-in user has requested deletion. */
export async function assertAccountExists(firebase: FirebaseClient, userId: string): Promise<void> {
  const status = await fetchDeletionStatus(firebase, userId);
  if (status === null) return;
  // Only the user can complete an interrupted deletion, and is about to be signed out.
  if (status === 'pending' && firebase.auth.currentUser?.uid === userId) {
    await callFunction(firebase, 'requestDeletion', {});
  }
  throw new RejectionError('account_deleted', `userId ${userId} has a deletion request`);
}
