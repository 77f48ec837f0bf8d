import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  clients,
  createProfile,
  createWorkout,
  createWorkoutLog,
  OWNER_ID,
  writeAsServer,
} from './rulesEnvironment';

const USER_PATH = `users/${OWNER_ID}`;
const SERVER_DOCUMENT = { data: { userId: OWNER_ID }, changes: { isPro: true } };
const TOMBSTONE = { deleted: true, updatedAt: serverTimestamp() };

const COLLECTIONS = [
  {
    path: USER_PATH,
    data: createProfile(),
    changes: { trainingDaysPerWeek: 4 },
    ownerOperations: ['get', 'create', 'update'],
  },
  {
    path: `${USER_PATH}/workouts/document-id`,
    data: createWorkout(),
    changes: TOMBSTONE,
    ownerOperations: ['get', 'list', 'create', 'update'],
  },
  {
    path: `${USER_PATH}/workoutLogs/document-id`,
    data: createWorkoutLog(),
    changes: TOMBSTONE,
    ownerOperations: ['get', 'list', 'create', 'update'],
  },
  {
    path: `${USER_PATH}/measurements/document-id`,
    ...SERVER_DOCUMENT,
    ownerOperations: ['get', 'list'],
  },
  { path: `${USER_PATH}/goals/document-id`, ...SERVER_DOCUMENT, ownerOperations: ['get', 'list'] },
  { path: `${USER_PATH}/cards/document-id`, ...SERVER_DOCUMENT, ownerOperations: ['get', 'list'] },
  { path: `entitlements/${OWNER_ID}`, ...SERVER_DOCUMENT, ownerOperations: ['get'] },
  { path: `deletionRequests/${OWNER_ID}`, ...SERVER_DOCUMENT, ownerOperations: ['get'] },
  { path: 'purchaseOwners/document-id', ...SERVER_DOCUMENT, ownerOperations: [] },
  { path: 'workoutTemplates/document-id', ...SERVER_DOCUMENT, ownerOperations: [] },
  { path: `${USER_PATH}/unlisted/document-id`, ...SERVER_DOCUMENT, ownerOperations: [] },
];

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

async function getAllowedOperations(client, { path, data, changes }) {
  const reference = doc(client, path);
  const isCreateAllowed = await isAllowed(setDoc(reference, data));
  await writeAsServer(path, data);
  const results = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(collection(client, reference.parent.path))),
    create: isCreateAllowed,
    update: await isAllowed(updateDoc(reference, changes)),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(COLLECTIONS)('$path', (testCase) => {
  it(`allows the owner exactly [${testCase.ownerOperations}]`, async () => {
    expect(await getAllowedOperations(clients.owner, testCase)).toEqual(testCase.ownerOperations);
  });

  it('allows another user nothing', async () => {
    expect(await getAllowedOperations(clients.otherUser, testCase)).toEqual([]);
  });

  it('allows a signed-out client nothing', async () => {
    expect(await getAllowedOperations(clients.signedOut, testCase)).toEqual([]);
  });

  it('allows the owner no write once a deletion request exists', async () => {
    await writeAsServer(`deletionRequests/${OWNER_ID}`, { status: 'pending' });

    const expectedOperations = testCase.ownerOperations.filter((operation) =>
      ['get', 'list'].includes(operation),
    );
    expect(await getAllowedOperations(clients.owner, testCase)).toEqual(expectedOperations);
  });
});

it('denies a collection group query across users', async () => {
  await assertFails(getDocs(collectionGroup(clients.owner, 'measurements')));
});

it('lets a new user confirm that no profile exists', async () => {
  await assertSucceeds(getDoc(doc(clients.owner, USER_PATH)));
});
