import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import pRetry from 'p-retry';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';

const MAX_BATCH_SIZE = 500;

// The emulator lets the token "owner" bypass the rules.
const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'));
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

export type DocumentEntry = [path: string, data: DocumentData];

function commitBatch(entries: DocumentEntry[]): Promise<void> {
  const batch = writeBatch(adminFirestore);
  for (const [path, data] of entries) batch.set(doc(adminFirestore, path), data, { merge: true });
  return batch.commit();
}

/** Merges each entry's fields into its document. */
export async function writeDocuments(entries: DocumentEntry[]): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += MAX_BATCH_SIZE) {
    // In the emulator, one user's transaction locks every user's collection of the same name.
    await pRetry(() => commitBatch(entries.slice(startIndex, startIndex + MAX_BATCH_SIZE)), {
      retries: 4,
      shouldRetry: (error) => 'code' in error && error.code === 'aborted',
    });
  }
}

export async function readDocument(path: string): Promise<DocumentData | undefined> {
  return (await getDoc(doc(adminFirestore, path))).data();
}

export async function readCollection(path: string): Promise<DocumentData[]> {
  const snapshot = await getDocs(collection(adminFirestore, path));
  return snapshot.docs.map((document) => document.data());
}
