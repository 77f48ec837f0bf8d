import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { callFunction } from '@/firebase/callFunction';

import { createEmulatorClient } from '../../dev/emulatorClient';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { readCollection } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';

const clients = [];

// Loading a test file can block the event loop for longer than the emulators keep an idle
// connection open. This lets Node notice the closed connections before it reuses one.
beforeAll(() => setTimeout(10));
afterAll(() => Promise.all(clients.map((client) => deleteApp(client.auth.app))));

/** Returns a client of the emulators, signed in when `account` is given. */
export async function createTestClient(account?) {
  const client = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  clients.push(client);
  if (account) await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return client;
}

/** Creates an athlete from `seed` and signs a new client in. */
export async function signInAthlete(seed?) {
  const athlete = await createAthlete(seed);
  const firebase = await createTestClient(athlete);
  return {
    ...athlete,
    firebase,
    callFunction: (name, request = {}) => callFunction(firebase, name, request),
    readCollection: (name) => readCollection(`users/${athlete.userId}/${name}`),
  };
}
