import { doc, getDoc } from 'firebase/firestore/lite';

import { entitlementSchema, type Entitlement } from '@/logic/entitlement';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

export async function fetchEntitlement(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<Entitlement | null> {
  const snapshot = await awaitResponse(getDoc(doc(firestore, 'entitlements', userId)));
  return snapshot.exists() ? entitlementSchema.parse(snapshot.data()) : null;
}
