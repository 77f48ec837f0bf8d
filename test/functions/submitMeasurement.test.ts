import { createInput, expectRejection } from './requests';
import { signInAthlete } from '../support/firebaseClients';

async function submitAs(seed, inputOverrides) {
  const athlete = await signInAthlete(seed);
  return athlete.callFunction('submitMeasurement', createInput(inputOverrides));
}

it('returns 30.7 cm and 0.5 s for 120 frames at 240 fps', async () => {
  expect(await submitAs()).toMatchObject({ valueCm: 30.7, flightTimeS: 0.5 });
});

it('stores nothing', async () => {
  const athlete = await signInAthlete();

  await athlete.callFunction('submitMeasurement', createInput());

  expect(await athlete.readCollection('measurements')).toEqual([]);
});

it('adds the standing reach of the profile to a reach', async () => {
  expect(await submitAs({ profile: { standingReachCm: 235 } }, { metric: 'reach' })).toMatchObject({
    valueCm: 265.7,
  });
});

it('refuses a reach without a standing reach', async () => {
  await expectRejection(
    submitAs({ profile: { standingReachCm: null } }, { metric: 'reach' }),
    'standing_reach_missing',
  );
});

it.each([
  { recordValue: 30.6, expectedIsPR: true },
  { recordValue: 30.7, expectedIsPR: false },
])(
  'returns isPR $expectedIsPR against a record of $recordValue cm',
  async ({ recordValue, expectedIsPR }) => {
    const { isPR } = await submitAs({
      measurements: [{ metric: 'standing', value: recordValue, daysAgo: 2 }],
    });

    expect(isPR).toBe(expectedIsPR);
  },
);

it.each([{ frameEnd: 900 }, { frameEnd: 1400 }, { fps: 1001 }, { metric: 'sprint10' }])(
  'refuses the marks %j',
  async (overrides) => {
    await expectRejection(submitAs({}, overrides), 'invalid_marks');
  },
);

it.each([
  { videoUri: 'file:///jump.mp4' },
  { metric: 'broad' },
  { frameEnd: 1120.5 },
  { fps: '240' },
])('refuses a request with %j', async (overrides) => {
  await expectRejection(submitAs({}, overrides), 'invalid_request');
});

it('refuses a free user who has saved this metric today', async () => {
  await expectRejection(
    submitAs({ measurements: [{ metric: 'standing', value: 40 }] }),
    'daily_limit_exceeded',
  );
});
