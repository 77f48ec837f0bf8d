import { httpsCallable } from 'firebase/functions';

import { createGoalRequest, createInput, createSaveRequest } from './requests';
import { signInAthlete } from '../support/firebaseClients';

/** Bypasses the app's 15 s timeout, so every request has ended on the server when this resolves. */
function callConcurrently(athlete, functionName, requests) {
  const sendRequest = httpsCallable(athlete.firebase.functions, functionName);
  return Promise.allSettled(requests.map((request) => sendRequest(request)));
}

it('stores exactly one of ten concurrent saves by a free user', async () => {
  const athlete = await signInAthlete();

  await callConcurrently(
    athlete,
    'saveMeasurement',
    Array.from({ length: 10 }, () => createSaveRequest()),
  );

  expect(await athlete.readCollection('measurements')).toHaveLength(1);
});

it('flags only the first and highest of three concurrent saves by a Pro user', async () => {
  const athlete = await signInAthlete({ isPro: true });
  const requests = [1140, 1130, 1120].map((frameEnd) =>
    createSaveRequest({
      measurementInput: createInput({ frameEnd }),
      measuredAtMs: Date.now() - frameEnd * 100,
    }),
  );

  await callConcurrently(athlete, 'saveMeasurement', requests);

  const records = (await athlete.readCollection('measurements')).filter(({ isPR }) => isPR);
  expect(records).toMatchObject([{ frameEnd: 1140 }]);
});

it('stores exactly one of three concurrent goals by a free user', async () => {
  const athlete = await signInAthlete();

  await callConcurrently(
    athlete,
    'saveGoal',
    Array.from({ length: 3 }, () => createGoalRequest()),
  );

  expect(await athlete.readCollection('goals')).toHaveLength(1);
});

it('stops at five cards when three requests compete for the last free one', async () => {
  const athlete = await signInAthlete({
    cardCount: 4,
    measurements: [1, 2, 3].map((daysAgo) => ({ metric: 'standing', value: 40, daysAgo })),
  });

  await callConcurrently(
    athlete,
    'createCard',
    athlete.measurements.map(({ id }) => ({ measurementId: id })),
  );

  expect(await athlete.readCollection('cards')).toHaveLength(5);
});
