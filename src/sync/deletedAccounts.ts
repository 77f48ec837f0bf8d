import { callFunction } from '@/firebase/callFunction';
import type { FirebaseClient } from '@/firebase/client';
import { fetchDeletionStatus } from '@/firebase/deletionStatus';
import { RejectionError } from '@/logic/rejection';

/**
 * Resolves once the server has recorded the request. The server then completes it by itself, also
 * when the response is lost or a large account takes longer than the request timeout.
 */
export async function requestAccountDeletion(
  firebase: FirebaseClient,
  userId: string,
): Promise<void> {
  try {
    await callFunction(firebase, 'requestDeletion', {});
  } catch (error) {
    if ((await fetchDeletionStatus(firebase, userId)) === null) throw error;
  }
}

/** Throws the rejection `account_deleted` when the signed-in user has requested deletion. */
export async function assertAccountExists(firebase: FirebaseClient, userId: string): Promise<void> {
  const status = await fetchDeletionStatus(firebase, userId);
  if (status === null) return;
  // An interrupted deletion would otherwise wait for the server's daily `resumeDeletions`.
  if (status === 'pending' && firebase.auth.currentUser?.uid === userId) {
    await requestAccountDeletion(firebase, userId);
  }
  throw new RejectionError('account_deleted', `userId ${userId} has a deletion request`);
}
