import { signOut } from 'firebase/auth';

import { callFunction } from '@/firebase/callFunction';

import { createMeasurementSave, createWorkoutSave } from './operations';
import {
  interceptOnce,
  isWriteRequest,
  readServerDocuments,
  startAthleteDevice,
  startDevice,
} from './testDevice';
import { readDocument, writeDocuments } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';
import { createTestClient } from '../support/firebaseClients';

describe('an account switched mid-flush', () => {
  /** Switches during the first of two saves, before the old session has been stopped. */
  async function switchAccountMidFlush() {
    const { athlete, device, interceptor } = await startAthleteDevice({ isPro: true });
    const otherAthlete = await createAthlete({ isPro: true });
    await device.appendOffline(createMeasurementSave(), createMeasurementSave());
    interceptOnce(interceptor, isWriteRequest, async (sendRequest) => {
      await device.switchAccount(otherAthlete);
      return sendRequest();
    });
    await device.reconnect();
    await device.session.sync();
    await device.startApp();
    return { athlete, otherAthlete, device };
  }

  it('neither sends nor shows the first account’s items as the second account', async () => {
    const { otherAthlete, device } = await switchAccountMidFlush();

    expect(await readServerDocuments(otherAthlete)).toEqual([]);
    expect(device.getHistory()).toEqual([]);
    expect(device.session.outbox.items).toEqual([]);
  });

  it('delivers each item once when the first account returns', async () => {
    const { athlete, device } = await switchAccountMidFlush();
    expect(await readServerDocuments(athlete)).toHaveLength(1);

    await device.switchAccount(athlete);
    await device.startApp();

    expect(await readServerDocuments(athlete)).toHaveLength(2);
    expect(device.session.outbox.items).toEqual([]);
  });
});

it('does not record a denial that follows a sign-out as a rejection', async () => {
  const { athlete, device, interceptor } = await startAthleteDevice();
  interceptOnce(interceptor, isWriteRequest, async () => {
    await signOut(device.firebase.auth);
    return Response.json({ error: { status: 'PERMISSION_DENIED' } }, { status: 403 });
  });

  await device.appendAndSync(createWorkoutSave(athlete.userId));

  expect(device.session.outbox.items).toMatchObject([{ rejectionReason: null }]);
});

describe('an account deleted on another phone', () => {
  async function startDeviceWithLocalData() {
    const athlete = await createAthlete({ measurements: [{ metric: 'approach', value: 50 }] });
    const device = await startDevice(athlete);
    await device.mediaStore.saveStill(
      athlete.userId,
      athlete.measurements[0].id,
      'file:///still.jpg',
    );
    await device.appendOffline(createWorkoutSave(athlete.userId), createMeasurementSave());
    return { athlete, device };
  }

  async function deleteAccount(athlete) {
    await callFunction(await createTestClient(athlete), 'requestDeletion', {});
  }

  it('is signed out here, with its rows and files removed and nothing written back', async () => {
    const { athlete, device } = await startDeviceWithLocalData();
    await deleteAccount(athlete);

    await device.reconnect();

    expect(device.firebase.auth.currentUser).toBeNull();
    expect(device.findKeys('')).toEqual([]);
    expect(device.mediaStore.files).toEqual([]);
    expect(await readServerDocuments(athlete, 'workouts')).toEqual([]);
    expect(await readServerDocuments(athlete)).toEqual([]);
  });

  it('has its interrupted deletion completed before the sign-out', async () => {
    const { athlete, device } = await startDeviceWithLocalData();
    const requestPath = `deletionRequests/${athlete.userId}`;
    await writeDocuments([
      [requestPath, { userId: athlete.userId, requestedAt: new Date(), status: 'pending' }],
    ]);

    await device.reconnect();

    expect(await readDocument(requestPath)).toMatchObject({ status: 'done' });
    expect(device.firebase.auth.currentUser).toBeNull();
  });
});
