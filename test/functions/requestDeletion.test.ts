import { setLogLevel } from 'firebase/firestore/lite';
import { getAuth } from 'firebase-admin/auth';

import { callFunction } from '@/firebase/callFunction';
import { createProfile, fetchProfile } from '@/firebase/profiles';
import { getAccountToken } from '@/logic/billing/accountToken';
import { sendOperation } from '@/sync/sendOperation';

import { createGoalRequest, expectRejection } from './requests';
import { FakeBilling } from '../../dev/fakeBilling';
import { readDocument, writeDocuments } from '../../dev/seed/adminFirestore';
import { resumeDeletions } from '../../functions/src/account/resumeDeletions';
import { database } from '../../functions/src/database';
import { createTestClient, signInAthlete } from '../support/firebaseClients';
import { createMeasurementSave, createWorkoutLogSave, createWorkoutSave } from '../sync/operations';

// The client logs each denial that these tests provoke.
setLogLevel('silent');

afterAll(() => database.terminate());

/** Returns an athlete with a document in every collection. */
async function signInActiveAthlete() {
  const athlete = await signInAthlete({
    measurements: [{ metric: 'standing', value: 40 }],
    goals: [{ metric: 'standing', targetValue: 50 }],
    cardCount: 1,
  });
  await sendOperation(athlete.firebase, createWorkoutSave(athlete.userId));
  await sendOperation(athlete.firebase, createWorkoutLogSave(athlete.userId));
  const { purchase } = await new FakeBilling().buy('annual', getAccountToken(athlete.userId));
  await athlete.callFunction('syncEntitlement', purchase);
  return athlete;
}

/** Returns the names of the collections that hold data of the user, and "auth" for the account. */
async function listUserData(userId) {
  const collections = await database.doc(`users/${userId}`).listCollections();
  for (const collection of await database.listCollections()) {
    const document = await collection.doc(userId).get();
    const matches = await collection.where('userId', '==', userId).get();
    if (document.exists || !matches.empty) collections.push(collection);
  }
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  return [...users.map(() => 'auth'), ...collections.map(({ id }) => id)].sort();
}

it('leaves only the done request', async () => {
  const { userId, callFunction } = await signInActiveAthlete();

  await callFunction('requestDeletion');

  expect(await listUserData(userId)).toEqual(['deletionRequests']);
  expect(await readDocument(`deletionRequests/${userId}`)).toMatchObject({ status: 'done' });
});

it('leaves all of another user’s data', async () => {
  const otherAthlete = await signInActiveAthlete();
  const athlete = await signInAthlete();

  await athlete.callFunction('requestDeletion');

  expect(await listUserData(otherAthlete.userId)).toEqual([
    'auth',
    'cards',
    'entitlements',
    'goals',
    'measurements',
    'purchaseOwners',
    'users',
    'workoutLogs',
    'workouts',
  ]);
});

it('changes nothing when it is repeated', async () => {
  const athlete = await signInAthlete();
  await athlete.callFunction('requestDeletion');
  const expectedRequest = await readDocument(`deletionRequests/${athlete.userId}`);

  await athlete.callFunction('requestDeletion');

  expect(await readDocument(`deletionRequests/${athlete.userId}`)).toEqual(expectedRequest);
});

it('lets a second signed-in phone write nothing back', async () => {
  const athlete = await signInActiveAthlete();
  const { userId } = athlete;
  const phone = await createTestClient(athlete);
  const profile = await fetchProfile(phone, userId);

  await athlete.callFunction('requestDeletion');

  await expectRejection(createProfile(phone, profile), 'permission_denied');
  expect(await sendOperation(phone, createWorkoutSave(userId))).toBe('permission_denied');
  expect(await sendOperation(phone, createWorkoutLogSave(userId))).toBe('permission_denied');
  expect(await sendOperation(phone, createMeasurementSave())).toBe('account_deleted');
  await expectRejection(callFunction(phone, 'saveGoal', createGoalRequest()), 'account_deleted');
  await expectRejection(callFunction(phone, 'getRecommended', {}), 'account_deleted');
  expect(await listUserData(userId)).toEqual(['deletionRequests']);
});

it('completes an interrupted deletion in the daily run', async () => {
  const { userId } = await signInActiveAthlete();
  await writeDocuments([[`deletionRequests/${userId}`, { userId, status: 'pending' }]]);

  await resumeDeletions.run({});

  expect(await listUserData(userId)).toEqual(['deletionRequests']);
});
