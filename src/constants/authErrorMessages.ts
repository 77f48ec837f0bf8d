import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

import { CONNECTION_ERROR_MESSAGE } from './errorMessages';

const NETWORK_ERROR_CODE = 'auth/network-request-failed';
const WRONG_CREDENTIALS_MESSAGE = 'That email and password don’t match. Check both and try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  [NETWORK_ERROR_CODE]: CONNECTION_ERROR_MESSAGE,
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That email address isn’t valid. Check it for typos.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in the way you did the first time.',
  'auth/password-does-not-meet-requirements':
    'Choose a stronger password, with capitals, digits and symbols.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, then try again.',
  'auth/user-disabled': 'This account has been disabled.',
};

/** Returns the text to show for a failed Firebase Authentication request. */
export function getAuthErrorMessage(error: unknown): string {
  if (error instanceof TimeoutError)
    return 'That took too long. Check your connection and try again.';
  const message = error instanceof FirebaseError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? 'That didn’t work. Try again in a moment.';
}

/** Returns whether the same request can succeed when it is sent again. */
export function isTransientAuthError(error: unknown): boolean {
  const isNetworkError = error instanceof FirebaseError && error.code === NETWORK_ERROR_CODE;
  return isNetworkError || error instanceof TimeoutError;
}
