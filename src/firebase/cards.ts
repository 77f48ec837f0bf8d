import { collection, getDocs, query, where } from 'firebase/firestore/lite';

import { cardSchema, type CardDocument } from '@/logic/card';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export async function fetchCards(
  { firestore }: FirebaseClient,
  userId: string,
  localMonth: string,
): Promise<CardDocument[]> {
  const cards = collection(firestore, 'users', userId, 'cards');
  const snapshot = await awaitResponse(
    getDocs(query(cards, where('localMonth', '==', localMonth))),
  );
  // A document that this release cannot parse stays on the server and must not stall the sync.
  return snapshot.docs.flatMap((document) => cardSchema.safeParse(document.data()).data ?? []);
}
