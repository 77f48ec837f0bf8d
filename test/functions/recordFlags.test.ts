import fc from 'fast-check';

import { MS_PER_DAY } from '@/logic/dates';
import { compareByMeasuredAt, getMeasurementValue, measurementSchema } from '@/logic/measurement';
import { recomputePRs } from '@/logic/records';

import { createInput, createSaveRequest } from './requests';
import { signInAthlete } from '../support/firebaseClients';

/** One measurement a day, ending yesterday. */
function signInWithHistory(metric, values) {
  return signInAthlete({
    isPro: true,
    measurements: values.map((value, index) => ({ metric, value, daysAgo: values.length - index })),
  });
}

async function readHistory(athlete) {
  const documents = await athlete.readCollection('measurements');
  return documents.map((document) => measurementSchema.parse(document)).sort(compareByMeasuredAt);
}

async function readRecordValues(athlete) {
  return (await readHistory(athlete)).filter(({ isPR }) => isPR).map(getMeasurementValue);
}

it.each([
  { description: 'the first record', deletedIndex: 0, expectedValues: [38, 45, 50] },
  { description: 'a middle record', deletedIndex: 2, expectedValues: [40, 43, 50] },
  { description: 'the current record', deletedIndex: 4, expectedValues: [40, 45, 48] },
  { description: 'a measurement that is no record', deletedIndex: 3, expectedValues: [40, 45, 50] },
])('recomputes the flags after deleting $description', async ({ deletedIndex, expectedValues }) => {
  const athlete = await signInWithHistory('standing', [40, 38, 45, 43, 50, 48, 48]);

  await athlete.callFunction('deleteMeasurement', { id: athlete.measurements[deletedIndex].id });

  expect(await readRecordValues(athlete)).toEqual(expectedValues);
});

it('promotes the next fastest sprint when the record is deleted', async () => {
  const athlete = await signInWithHistory('sprint10', [2, 1.8, 2.1, 1.9]);

  await athlete.callFunction('deleteMeasurement', { id: athlete.measurements[1].id });

  expect(await readRecordValues(athlete)).toEqual([2, 1.9]);
});

it('clears the later flags that a late arrival beats', async () => {
  const athlete = await signInWithHistory('standing', [25, 28, 30, 35]);

  await athlete.callFunction(
    'saveMeasurement',
    createSaveRequest({ measuredAtMs: athlete.measurements[0].measuredAt + 1 }),
  );

  expect(await readRecordValues(athlete)).toEqual([25, 30.7, 35]);
});

it('equals a full recomputation after each of a series of saves, replacements and deletes', async () => {
  // Few distinct times and values, so that both kinds of tie occur.
  const stepArbitrary = fc.record({
    type: fc.constantFrom('save', 'save', 'replace', 'delete'),
    frameEnd: fc.integer({ min: 1120, max: 1126 }),
    timeIndex: fc.nat(4),
    targetIndex: fc.nat(),
  });
  const athlete = await signInAthlete({ isPro: true });
  const startOfDayMs = (Math.floor(Date.now() / MS_PER_DAY) - 2) * MS_PER_DAY;
  let history = [];

  for (const [stepIndex, step] of fc.sample(stepArbitrary, { seed: 7, numRuns: 60 }).entries()) {
    const records = history.filter(({ isPR }) => isPR);
    const targetId = records[step.targetIndex % records.length]?.id ?? 'missing';
    const request = createSaveRequest({
      id: `${step.targetIndex}-${stepIndex}`,
      measurementInput: createInput({ frameEnd: step.frameEnd }),
      measuredAtMs: startOfDayMs + step.timeIndex,
      timeZone: 'UTC',
      ...(step.type === 'replace' && { replacedMeasurementId: targetId }),
    });
    if (step.type === 'delete') await athlete.callFunction('deleteMeasurement', { id: targetId });
    else await athlete.callFunction('saveMeasurement', request);

    history = await readHistory(athlete);
    expect(history).toEqual(recomputePRs(history));
  }
});
