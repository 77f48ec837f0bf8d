import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore/lite';

import { MS_PER_DAY } from '@/logic/dates';

import {
  createMeasurementDeletion,
  createMeasurementSave,
  createWorkoutLogSave,
  createWorkoutSave,
} from './operations';
import { readServerDocuments, startAthleteDevice, startDevice } from './testDevice';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';

function createHistorySeed(measurementCount) {
  const measurements = Array.from({ length: measurementCount }, () => ({
    metric: 'standing',
    value: 40,
    daysAgo: 3,
  }));
  return { isPro: true, measurements };
}

async function startTwoDevices(seed) {
  const athlete = await createAthlete(seed);
  return {
    athlete,
    firstDevice: await startDevice(athlete),
    secondDevice: await startDevice(athlete),
  };
}

function writeServerDocument({ userId }, collectionName, fields) {
  const id = randomUUID();
  return writeDocuments([
    [`users/${userId}/${collectionName}/${id}`, { updatedAt: serverTimestamp(), ...fields, id }],
  ]);
}

it('downloads a history of several pages, where documents share an updatedAt', async () => {
  const { athlete, device } = await startAthleteDevice(createHistorySeed(520));

  expect(device.getHistory()).toEqual(athlete.measurements);
});

it('downloads no measurement again on a warm start', async () => {
  const { device, interceptor } = await startAthleteDevice(createHistorySeed(30));
  device.clock.offsetMs = 60_000;
  await device.session.sync();
  const responseBodies = [];
  interceptor.handleRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    responseBodies.push(await response.clone().text());
    return response;
  };

  await device.startApp();

  expect(responseBodies.join()).toContain('/entitlements/');
  expect(responseBodies.join()).not.toContain('/measurements/');
  expect(device.getHistory()).toHaveLength(30);
});

it('keeps the same array when a sync changes nothing, so screens do not recompute', async () => {
  const { device } = await startAthleteDevice(createHistorySeed(3));
  const expectedMeasurements = device.session.cache.measurements.value;

  await device.session.sync();

  expect(device.session.cache.measurements.value).toBe(expectedMeasurements);
});

it('downloads a write that commits after one with a later updatedAt', async () => {
  const { athlete, device } = await startAthleteDevice({ isPro: true });
  const now = Date.now();
  device.clock.getNow = () => now;
  await device.appendAndSync(createMeasurementSave());
  const [laterWrite] = await readServerDocuments(athlete);
  await writeServerDocument(athlete, 'measurements', {
    ...laterWrite,
    updatedAt: new Date(now - 2000),
  });

  await device.startApp();

  expect(device.getHistory()).toHaveLength(2);
});

it('brings saves from each phone to the other', async () => {
  const { athlete, firstDevice, secondDevice } = await startTwoDevices({});
  const workoutSave = createWorkoutSave(athlete.userId);
  const logSave = createWorkoutLogSave(athlete.userId);

  await firstDevice.appendAndSync(createMeasurementSave());
  await secondDevice.appendAndSync(workoutSave, logSave);
  await firstDevice.session.sync();

  expect(secondDevice.getHistory()).toMatchObject([{ valueCm: 30.7 }]);
  expect(firstDevice.getWorkouts()).toEqual([workoutSave.workout]);
  expect(firstDevice.getWorkoutLogs()).toEqual([logSave.workoutLog]);
});

it('brings a deletion to the other phone', async () => {
  const { athlete, firstDevice, secondDevice } = await startTwoDevices(createHistorySeed(1));

  await firstDevice.appendAndSync(createMeasurementDeletion(athlete.measurements[0].id));
  await secondDevice.session.sync();

  expect(secondDevice.getHistory()).toEqual([]);
});

it('corrects later record flags on the server and both phones after a late arrival', async () => {
  const { athlete, firstDevice, secondDevice } = await startTwoDevices({
    measurements: [
      { metric: 'standing', value: 25, daysAgo: 6 },
      { metric: 'standing', value: 28, daysAgo: 2 },
      { metric: 'standing', value: 35 },
    ],
  });
  await firstDevice.appendOffline(
    createMeasurementSave({ measuredAtMs: Date.now() - 4 * MS_PER_DAY }),
  );

  await firstDevice.reconnect();
  await secondDevice.session.sync();

  const getFlags = (measurements) =>
    measurements.map(({ valueCm, isPR }) => [valueCm, isPR]).sort();
  const expectedFlags = [
    [25, true],
    [28, false],
    [30.7, true],
    [35, true],
  ];
  expect(getFlags(await readServerDocuments(athlete))).toEqual(expectedFlags);
  expect(getFlags(firstDevice.session.cache.measurements.value)).toEqual(expectedFlags);
  expect(getFlags(secondDevice.session.cache.measurements.value)).toEqual(expectedFlags);
});

describe('a server document that fails to parse', () => {
  it.each(['measurements', 'goals'])(
    'in %s blocks neither downloads nor the outbox',
    async (collectionName) => {
      const { athlete, device } = await startAthleteDevice();
      await writeServerDocument(athlete, collectionName, { metric: 'broad_jump' });

      await device.appendAndSync(createMeasurementSave());

      expect(device.getHistory()).toHaveLength(1);
      expect(device.session.outbox.items).toEqual([]);
      expect(device.session.hasSyncFailed).toBe(false);
    },
  );

  it('is reported, and stored whole for a release that can parse it', async () => {
    const { athlete, device } = await startAthleteDevice();
    await writeServerDocument(athlete, 'measurements', { metric: 'broad_jump', distanceCm: 240 });

    await device.session.sync();

    expect(device.session.cache.measurements.unparsableCount).toBe(1);
    expect(device.storage.rows.get(device.findKeys('/shard/')[0])).toContain('"distanceCm":240');
  });
});
