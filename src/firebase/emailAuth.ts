import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import type { Credentials } from '@/logic/onboarding/credentials';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export async function signUpWithEmail(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await awaitResponse(createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithEmail(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await awaitResponse(signInWithEmailAndPassword(auth, email, password));
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function requestPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  try {
    await awaitResponse(sendPasswordResetEmail(auth, email));
  } catch (error) {
    const isUnknownEmail = error instanceof FirebaseError && error.code === 'auth/user-not-found';
    if (!isUnknownEmail) throw error;
  }
}
