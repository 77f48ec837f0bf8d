import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  /** The Lite client has no cache or write queue of its own, so an offline request fails at once. */
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
