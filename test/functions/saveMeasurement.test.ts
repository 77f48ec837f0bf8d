import { addDays, getLocalDate, MS_PER_DAY } from '@/logic/dates';

import { createInput, createSaveRequest, expectRejection } from './requests';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { writeEntitlement } from '../../dev/seed/createAthlete';
import { signInAthlete } from '../support/firebaseClients';

const MEASURED_TODAY = { measurements: [{ metric: 'standing', value: 40 }] };

function saveMeasurement(athlete, overrides) {
  return athlete.callFunction('saveMeasurement', createSaveRequest(overrides));
}

async function readRemainingMeasurements(athlete) {
  return (await athlete.readCollection('measurements')).filter(({ deleted }) => !deleted);
}

it('stores the value that the server computes', async () => {
  const athlete = await signInAthlete();

  await saveMeasurement(athlete);

  expect(await readRemainingMeasurements(athlete)).toMatchObject([
    { userId: athlete.userId, valueCm: 30.7, isPR: true },
  ]);
});

it('refuses a value from the client', async () => {
  await expectRejection(saveMeasurement(await signInAthlete(), { valueCm: 99 }), 'invalid_request');
});

it('accepts a repeated request without storing it twice', async () => {
  const athlete = await signInAthlete();

  await saveMeasurement(athlete, { id: 'repeated' });
  await saveMeasurement(athlete, { id: 'repeated' });

  expect(await readRemainingMeasurements(athlete)).toHaveLength(1);
});

it('does not restore a deleted measurement when its save is repeated', async () => {
  const athlete = await signInAthlete();
  await saveMeasurement(athlete, { id: 'repeated' });
  await athlete.callFunction('deleteMeasurement', { id: 'repeated' });

  await saveMeasurement(athlete, { id: 'repeated' });

  expect(await readRemainingMeasurements(athlete)).toEqual([]);
});

it('keeps a stored reach when the standing reach changes', async () => {
  const athlete = await signInAthlete({ isPro: true, profile: { standingReachCm: 230 } });
  const measurementInput = createInput({ metric: 'reach' });
  await saveMeasurement(athlete, { id: 'first', measurementInput });

  await writeDocuments([[`users/${athlete.userId}`, { standingReachCm: 235 }]]);
  await saveMeasurement(athlete, { id: 'second', measurementInput });

  expect(await readRemainingMeasurements(athlete)).toMatchObject([
    { valueCm: 260.7 },
    { valueCm: 265.7 },
  ]);
});

describe('dates', () => {
  it('takes localDate from the time zone of the request', async () => {
    const athlete = await signInAthlete();
    const utcDate = addDays(getLocalDate(Date.now(), 'UTC'), -3);

    await saveMeasurement(athlete, {
      measuredAtMs: Date.parse(`${utcDate}T20:00Z`),
      timeZone: 'Asia/Tokyo',
    });

    expect(await readRemainingMeasurements(athlete)).toMatchObject([
      { localDate: addDays(utcDate, 1) },
    ]);
  });

  it('clamps a future time to the server time', async () => {
    const athlete = await signInAthlete();

    await saveMeasurement(athlete, { measuredAtMs: Date.now() + 5 * MS_PER_DAY });

    const [{ measuredAt }] = await readRemainingMeasurements(athlete);
    expect(measuredAt.toMillis()).toBeLessThanOrEqual(Date.now());
  });

  it('clamps an early time to the creation of the account', async () => {
    const createdAt = Date.now() - 3 * MS_PER_DAY;
    const athlete = await signInAthlete({ profile: { createdAt } });

    await saveMeasurement(athlete, { measuredAtMs: 0 });

    const [{ measuredAt }] = await readRemainingMeasurements(athlete);
    expect(measuredAt.toMillis()).toBe(createdAt);
  });
});

describe('daily limit', () => {
  it('refuses a second measurement of the metric', async () => {
    await expectRejection(
      saveMeasurement(await signInAthlete(MEASURED_TODAY)),
      'daily_limit_exceeded',
    );
  });

  it.each([
    ['another metric', { measurementInput: createInput({ metric: 'approach' }) }],
    ['a late arrival for an earlier date', { measuredAtMs: Date.now() - 2 * MS_PER_DAY }],
  ])('accepts %s', async (_description, overrides) => {
    const athlete = await signInAthlete(MEASURED_TODAY);

    await saveMeasurement(athlete, overrides);

    expect(await readRemainingMeasurements(athlete)).toHaveLength(2);
  });

  it('frees the date of a deleted measurement', async () => {
    const athlete = await signInAthlete(MEASURED_TODAY);
    await athlete.callFunction('deleteMeasurement', { id: athlete.measurements[0].id });

    await saveMeasurement(athlete);

    expect(await readRemainingMeasurements(athlete)).toMatchObject([{ valueCm: 30.7 }]);
  });

  it('replaces the measurement of that date on request', async () => {
    const athlete = await signInAthlete(MEASURED_TODAY);

    await saveMeasurement(athlete, { replacedMeasurementId: athlete.measurements[0].id });

    expect(await readRemainingMeasurements(athlete)).toMatchObject([{ valueCm: 30.7, isPR: true }]);
  });

  it('refuses to replace a measurement of another date', async () => {
    const athlete = await signInAthlete({
      measurements: [{ metric: 'standing', value: 40, daysAgo: 2 }],
    });

    await expectRejection(
      saveMeasurement(athlete, { replacedMeasurementId: athlete.measurements[0].id }),
      'invalid_request',
    );
  });

  it('applies again after Pro has expired', async () => {
    const athlete = await signInAthlete(MEASURED_TODAY);
    await writeEntitlement(athlete.userId, new Date(Date.now() - 1000));

    await expectRejection(saveMeasurement(athlete), 'daily_limit_exceeded');
  });

  it('does not apply to a measurement made before Pro expired', async () => {
    const athlete = await signInAthlete({
      measurements: [{ metric: 'standing', value: 40, daysAgo: 3 }],
    });
    await writeEntitlement(athlete.userId, new Date(Date.now() - MS_PER_DAY));

    await saveMeasurement(athlete, { measuredAtMs: athlete.measurements[0].measuredAt });

    expect(await readRemainingMeasurements(athlete)).toHaveLength(2);
  });
});
