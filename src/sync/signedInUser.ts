import { z } from 'zod';

import { subscribeToAuthUser, type AuthUser } from '@/firebase/authState';
import type { KeyValueStorage, Services } from '@/services/services';

import { parseRow, serializeRow } from './storedRow';
import { removeAllCacheRows, UserStorage } from './UserStorage';

const SIGNED_IN_USER_KEY = 'leapmark-signed-in-user';
const RESTORE_TIMEOUT_MS = 1000;

const storedUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  hasAttemptedDeletion: z.boolean().optional(),
});
type StoredUser = z.infer<typeof storedUserSchema>;

type SignInServices = Pick<Services, 'firebase' | 'storage' | 'mediaStore'>;

async function readSignedInUser(storage: KeyValueStorage): Promise<StoredUser | undefined> {
  const [entry] = await storage.multiGet([SIGNED_IN_USER_KEY]);
  const text = entry?.[1];
  return text ? parseRow(text, storedUserSchema)?.data : undefined;
}

function writeSignedInUser(storage: KeyValueStorage, user: StoredUser): Promise<void> {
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

/** Lets the next start remove the user's data if the app closes before the server responds. */
export async function recordDeletionAttempt(storage: KeyValueStorage): Promise<void> {
  try {
    const user = await readSignedInUser(storage);
    if (user) await writeSignedInUser(storage, { ...user, hasAttemptedDeletion: true });
  } catch (error) {
    // A full disk must not prevent the deletion.
    logStorageError(error);
  }
}

/** A sign-in that Auth cannot restore after a deletion attempt means that the attempt succeeded. */
async function recordSignedOutStart({ storage, mediaStore }: SignInServices): Promise<void> {
  const user = await readSignedInUser(storage);
  if (user?.hasAttemptedDeletion) {
    await new UserStorage(storage, user.id).removeAllRows();
    await mediaStore.deleteUserFiles(user.id);
  }
  await recordSignOut(storage);
}

/**
 * Like `subscribeToAuthUser`, but reports the last signed-in user when Firebase Auth is slow to
 * start. Auth first reloads that user, which takes 60 s on a connection that carries no data.
 */
export function subscribeToSignedInUser(
  services: SignInServices,
  listener: (user: AuthUser | null) => void,
): () => void {
  const { firebase, storage } = services;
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

  function recordAuthUser(user: AuthUser | null): Promise<void> {
    if (user) return writeSignedInUser(storage, user);
    return isWaitingForAuth ? recordSignedOutStart(services) : recordSignOut(storage);
  }

  const unsubscribe = subscribeToAuthUser(firebase, (user) => {
    recordAuthUser(user).catch(logStorageError);
    stopWaiting();
    listener(user);
  });
  return () => {
    stopWaiting();
    unsubscribe();
  };
}
