import { collection, getDocs } from 'firebase/firestore/lite';

import { goalSchema, type Goal } from '@/logic/goal';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export async function fetchGoals({ firestore }: FirebaseClient, userId: string): Promise<Goal[]> {
  const snapshot = await awaitResponse(getDocs(collection(firestore, 'users', userId, 'goals')));
  // A document that this release cannot parse stays on the server and must not stall the sync.
  return snapshot.docs.flatMap((document) => goalSchema.safeParse(document.data()).data ?? []);
}
