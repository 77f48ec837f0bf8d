import { z } from 'zod';

import { subscribeToAuthUser, type AuthUser } from '@/firebase/authState';
import type { KeyValueStorage, Services } from '@/services/services';

import { parseRow, serializeRow } from './storedRow';
import { removeAllCacheRows } from './UserStorage';

const SIGNED_IN_USER_KEY = 'leapmark-signed-in-user';
const RESTORE_TIMEOUT_MS = 1000;

const authUserSchema = z.object({ id: z.string(), email: z.string() });

async function readSignedInUser(storage: KeyValueStorage): Promise<AuthUser | undefined> {
  const [entry] = await storage.multiGet([SIGNED_IN_USER_KEY]);
  const text = entry?.[1];
  return text ? parseRow(text, authUserSchema)?.data : undefined;
}

function recordSignIn(storage: KeyValueStorage, user: AuthUser): Promise<void> {
  return storage.multiSet([[SIGNED_IN_USER_KEY, serializeRow(user)]]);
}

/**
 * Auth also signs out by itself, without saying whether the account was deleted or its password
 * changed. So no sign-out keeps a copy of server data, and none removes unsent data.
 */
async function recordSignOut(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove([SIGNED_IN_USER_KEY]);
  await removeAllCacheRows(storage);
}

function logStorageError(error: unknown): void {
  console.warn('Reading or updating the stored sign-in failed', error);
}

/**
 * Like `subscribeToAuthUser`, but reports the last signed-in user when Firebase Auth is slow to
 * start. Auth first reloads that user, which takes 60 s on a connection that carries no data.
 */
export function subscribeToSignedInUser(
  { firebase, storage }: Pick<Services, 'firebase' | 'storage'>,
  listener: (user: AuthUser | null) => void,
): () => void {
  let isWaitingForAuth = true;

  async function reportStoredUser(): Promise<void> {
    const user = await readSignedInUser(storage);
    if (user && isWaitingForAuth) listener(user);
  }
  const timer = setTimeout(() => reportStoredUser().catch(logStorageError), RESTORE_TIMEOUT_MS);

  function stopWaiting(): void {
    isWaitingForAuth = false;
    clearTimeout(timer);
  }

  const unsubscribe = subscribeToAuthUser(firebase, (user) => {
    stopWaiting();
    const update = user ? recordSignIn(storage, user) : recordSignOut(storage);
    update.catch(logStorageError);
    listener(user);
  });
  return () => {
    stopWaiting();
    unsubscribe();
  };
}
