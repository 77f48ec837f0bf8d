import { OAuthProvider, signInWithCredential } from 'firebase/auth';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export interface IdentityToken {
  providerId: 'google.com' | 'apple.com';
  idToken: string;
  /** The value whose SHA-256 hash is the token's `nonce` claim. */
  rawNonce?: string;
}

/** Signs in, and creates the account on its first use. */
export async function signInWithIdentityToken(
  { auth }: FirebaseClient,
  { providerId, ...token }: IdentityToken,
): Promise<void> {
  await awaitResponse(signInWithCredential(auth, new OAuthProvider(providerId).credential(token)));
}
