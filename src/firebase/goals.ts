import { collection, getDocs } from 'firebase/firestore/lite';

import { goalSchema, type Goal } from '@/logic/goal';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export async function fetchGoals({ firestore }: FirebaseClient, userId: string): Promise<Goal[]> {
  const snapshot = await awaitResponse(getDocs(collection(firestore, 'users', userId, 'goals')));
  return snapshot.docs.map((document) => goalSchema.parse(document.data()));
}
