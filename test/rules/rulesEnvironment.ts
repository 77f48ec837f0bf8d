import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorSettings';

export const OWNER_ID = 'owner-id';

/** One Firestore client per kind of caller. */
export const clients = {};

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // Each test file has its own project, so clearing data affects no other test.
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  clients.owner = environment.authenticatedContext(OWNER_ID).firestore();
  clients.otherUser = environment.authenticatedContext('other-id').firestore();
  clients.signedOut = environment.unauthenticatedContext().firestore();
});
afterEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export function writeAsOwner(path, data, options = {}) {
  return setDoc(doc(clients.owner, path), data, options);
}

export function createProfile(overrides = {}) {
  return {
    id: OWNER_ID,
    email: 'owner@example.com',
    createdAt: serverTimestamp(),
    birthDate: '2002-04-12',
    sport: 'volleyball',
    position: 'libero',
    standingReachCm: 230,
    trainingDaysPerWeek: 3,
    knowsJump: false,
    initialEstimateCm: 47,
    timeZone: 'Europe/Lisbon',
    ...overrides,
  };
}

export function createWorkout(overrides = {}) {
  return {
    id: 'document-id',
    userId: OWNER_ID,
    name: 'Leg power',
    source: 'user',
    exercises: [{ name: 'Back squat', sets: 3, reps: 8, loadKg: 40, restS: 90, order: 0 }],
    deleted: false,
    updatedAt: serverTimestamp(),
    ...overrides,
  };
}

export function createWorkoutLog(overrides = {}) {
  return {
    id: 'document-id',
    userId: OWNER_ID,
    workoutId: 'workout-id',
    workoutName: 'Leg power',
    exerciseNames: ['Back squat'],
    performedAt: new Date(),
    localDate: '2027-01-07',
    sets: [{ exerciseIndex: 0, reps: 8, loadKg: 40, done: true }],
    deleted: false,
    updatedAt: serverTimestamp(),
    ...overrides,
  };
}
