import { onAuthStateChanged, signOut } from 'firebase/auth';

import type { FirebaseClient } from './client';

export interface AuthUser {
  id: string;
  email: string;
}

/** Calls `listener` once the persisted session is restored, then on each change. Returns the unsubscribe. */
export function subscribeToAuthUser(
  { auth }: FirebaseClient,
  listener: (user: AuthUser | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) =>
    listener(user && { id: user.uid, email: user.email ?? '' }),
  );
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
