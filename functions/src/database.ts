import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
} from 'firebase-admin/firestore';

export const database = getFirestore(initializeApp());

export interface UserReferences {
  profile: DocumentReference;
  entitlement: DocumentReference;
  deletionRequest: DocumentReference;
  measurements: CollectionReference;
  goals: CollectionReference;
  cards: CollectionReference;
  workouts: CollectionReference;
}

export function getUserReferences(userId: string): UserReferences {
  const profile = database.collection('users').doc(userId);
  return {
    profile,
    entitlement: database.collection('entitlements').doc(userId),
    deletionRequest: database.collection('deletionRequests').doc(userId),
    measurements: profile.collection('measurements'),
    goals: profile.collection('goals'),
    cards: profile.collection('cards'),
    workouts: profile.collection('workouts'),
  };
}
