import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/firebase/client';

import { API_KEY, EMULATOR_PORTS, PROJECT_ID } from './emulatorSettings';

/** Clients that exist at the same time each need their own `appName`. */
export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
  return client;
}
