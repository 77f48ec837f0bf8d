import { doc, getDoc } from 'firebase/firestore/lite';
import { z } from 'zod';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

const deletionStatusSchema = z.enum(['pending', 'done']);

/** Returns null when the user has not requested deletion. */
export async function fetchDeletionStatus(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<z.infer<typeof deletionStatusSchema> | null> {
  const snapshot = await awaitResponse(getDoc(doc(firestore, 'deletionRequests', userId)));
  return snapshot.exists() ? deletionStatusSchema.parse(snapshot.get('status')) : null;
}
