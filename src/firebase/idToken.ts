import { z } from 'zod';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

const unauthenticatedErrorSchema = z.object({
  code: z.enum(['unauthenticated', 'functions/unauthenticated']),
});

export function isUnauthenticatedError(error: unknown): boolean {
  return unauthenticatedErrorSchema.safeParse(error).success;
}

/**
 * Waits until the persisted sign-in is restored and its ID token is current. The SDK judges expiry
 * by the device's clock, so pass `forceRefresh` after the server has refused the token.
 */
export async function prepareIdToken(
  { auth }: FirebaseClient,
  forceRefresh: boolean,
): Promise<void> {
  await awaitResponse(auth.authStateReady().then(() => auth.currentUser?.getIdToken(forceRefresh)));
}
