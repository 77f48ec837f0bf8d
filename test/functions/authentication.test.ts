import { callFunction } from '@/firebase/callFunction';
import { CALLABLE_CONTRACTS } from '@/logic/callables';

import { createSaveRequest, expectRejection } from './requests';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { createAccount } from '../../dev/seed/authAccounts';
import { createTestClient, signInAthlete } from '../support/firebaseClients';

it.each(Object.keys(CALLABLE_CONTRACTS))('%s refuses a signed-out client', async (functionName) => {
  const request = callFunction(await createTestClient(), functionName, {});

  await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
});

it('refuses a user without a profile', async () => {
  const client = await createTestClient(await createAccount());

  await expectRejection(
    callFunction(client, 'saveMeasurement', createSaveRequest()),
    'profile_missing',
  );
});

it('refuses a user whose deletion is pending', async () => {
  const athlete = await signInAthlete();
  await writeDocuments([[`deletionRequests/${athlete.userId}`, { status: 'pending' }]]);

  await expectRejection(
    athlete.callFunction('saveMeasurement', createSaveRequest()),
    'account_deleted',
  );
});

it('leaves another user’s measurement alone', async () => {
  const owner = await signInAthlete({ measurements: [{ metric: 'standing', value: 40 }] });
  const otherUser = await signInAthlete();

  await otherUser.callFunction('deleteMeasurement', { id: owner.measurements[0].id });

  expect(await owner.readCollection('measurements')).toMatchObject([{ deleted: false }]);
});

it('refuses an id with more than one path segment', async () => {
  const athlete = await signInAthlete();

  await expectRejection(
    athlete.callFunction('saveMeasurement', createSaveRequest({ id: 'a/b/c' })),
    'invalid_request',
  );
});
