import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';

import { profileSchema, type Profile } from '@/logic/profile';

import type { FirebaseClient } from './client';
import { awaitResponse } from './request';

function getProfileReference({ firestore }: FirebaseClient, userId: string): DocumentReference {
  return doc(firestore, 'users', userId);
}

/** Returns null only when the server confirms that no profile exists. */
export async function fetchProfile(
  client: FirebaseClient,
  userId: string,
): Promise<Profile | null> {
  const snapshot = await awaitResponse(getDoc(getProfileReference(client, userId)));
  return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
}

export function createProfile(
  client: FirebaseClient,
  profile: Omit<Profile, 'createdAt'>,
): Promise<void> {
  const reference = getProfileReference(client, profile.id);
  return awaitResponse(setDoc(reference, { ...profile, createdAt: serverTimestamp() }));
}

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'email' | 'createdAt'>>;

export function updateProfile(
  client: FirebaseClient,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return awaitResponse(updateDoc(getProfileReference(client, userId), changes));
}
