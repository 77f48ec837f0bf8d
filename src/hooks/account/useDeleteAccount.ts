import { useCallback } from 'react';

import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';
import { requestAccountDeletion } from '@/sync/deletedAccounts';
import { recordDeletionAttempt } from '@/sync/signedInUser';

/**
 * The returned function has the server delete the account, then wipes the user's rows and files
 * from this phone and signs out. It rejects, and wipes nothing, when the server is unreachable.
 */
export function useDeleteAccount(): () => Promise<void> {
  const { firebase, storage } = useServices();
  const session = useSession();
  return useCallback(async () => {
    await recordDeletionAttempt(storage);
    await requestAccountDeletion(firebase, session.userId);
    await session.closeDeletedAccount();
  }, [firebase, storage, session]);
}
