import { useCallback } from 'react';

import { callFunction } from '@/firebase/callFunction';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

/**
 * The returned function deletes the account on the server, then wipes the user's rows and files
 * from this phone and signs out. It rejects, and wipes nothing, when the server is unreachable.
 */
export function useDeleteAccount(): () => Promise<void> {
  const { firebase } = useServices();
  const session = useSession();
  return useCallback(async () => {
    await callFunction(firebase, 'requestDeletion', {});
    await session.closeDeletedAccount();
  }, [firebase, session]);
}
