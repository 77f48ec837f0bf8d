import { createGoalRequest, createInput, createSaveRequest, expectRejection } from './requests';
import { signInAthlete } from '../support/firebaseClients';

const ACTIVE_GOAL = { id: 'goal', metric: 'standing', targetValue: 55 };

function saveGoal(athlete, overrides) {
  return athlete.callFunction('saveGoal', createGoalRequest({ id: 'goal', ...overrides }));
}

async function readGoal(athlete) {
  return (await athlete.readCollection('goals')).find(({ id }) => id === 'goal');
}

describe('baseline', () => {
  it('is the best of the latest day', async () => {
    const athlete = await signInAthlete({
      measurements: [
        { metric: 'standing', value: 50, daysAgo: 5 },
        { metric: 'standing', value: 46, daysAgo: 2 },
        { metric: 'standing', value: 44, daysAgo: 2 },
      ],
    });

    await saveGoal(athlete);

    expect(await readGoal(athlete)).toMatchObject({ baselineValue: 46 });
  });

  it('is the initial estimate before the first measurement', async () => {
    const athlete = await signInAthlete({ profile: { initialEstimateCm: 45 } });

    await saveGoal(athlete);

    expect(await readGoal(athlete)).toMatchObject({ baselineValue: 45 });
  });

  it('is the first measurement when there is no estimate', async () => {
    const athlete = await signInAthlete({ goals: [ACTIVE_GOAL] });

    await athlete.callFunction('saveMeasurement', createSaveRequest());

    expect(await readGoal(athlete)).toMatchObject({ baselineValue: 30.7, status: 'active' });
  });

  it('is kept when the target is edited', async () => {
    const athlete = await signInAthlete({
      goals: [{ ...ACTIVE_GOAL, baselineValue: 38 }],
      measurements: [{ metric: 'standing', value: 44 }],
    });

    await saveGoal(athlete, { targetValue: 58 });

    expect(await readGoal(athlete)).toMatchObject({ baselineValue: 38, targetValue: 58 });
  });
});

describe('target', () => {
  it.each([
    { metric: 'standing', value: 50, targetValue: 50 },
    { metric: 'sprint10', value: 1.8, targetValue: 1.9 },
  ])('must beat the $metric record', async ({ metric, value, targetValue }) => {
    const athlete = await signInAthlete({ measurements: [{ metric, value }] });

    await expectRejection(saveGoal(athlete, { metric, targetValue }), 'target_already_reached');
  });

  it('must be measurable', async () => {
    await expectRejection(
      saveGoal(await signInAthlete(), { targetValue: 500 }),
      'target_out_of_range',
    );
  });
});

describe('free limit', () => {
  it('refuses a second active goal', async () => {
    const athlete = await signInAthlete({ goals: [ACTIVE_GOAL] });

    await expectRejection(saveGoal(athlete, { id: 'second' }), 'goal_limit_exceeded');
  });

  it('refuses to reactivate a goal beside an active one', async () => {
    const athlete = await signInAthlete({
      goals: [ACTIVE_GOAL, { ...ACTIVE_GOAL, id: 'second', status: 'archived' }],
    });

    await expectRejection(saveGoal(athlete, { id: 'second' }), 'goal_limit_exceeded');
  });

  it('does not count an archived goal', async () => {
    const athlete = await signInAthlete({ goals: [ACTIVE_GOAL] });
    await saveGoal(athlete, { status: 'archived' });

    await saveGoal(athlete, { id: 'second' });

    expect(await athlete.readCollection('goals')).toMatchObject([
      { status: 'archived' },
      { status: 'active' },
    ]);
  });

  it('does not apply to Pro', async () => {
    const athlete = await signInAthlete({ isPro: true, goals: [ACTIVE_GOAL] });

    await saveGoal(athlete, { id: 'second' });

    expect(await athlete.readCollection('goals')).toHaveLength(2);
  });
});

describe('achievement', () => {
  const ACHIEVED_GOAL = { ...ACTIVE_GOAL, status: 'achieved', achievedAt: 1 };
  const ACHIEVING_MEASUREMENT = { id: 'achieving', metric: 'standing', value: 56, daysAgo: 2 };

  it.each([
    { metric: 'standing', frameEnd: 1120, targetValue: 30.7 },
    { metric: 'sprint10', frameEnd: 1432, targetValue: 1.8 },
  ])(
    'marks a $metric goal achieved at exactly its target',
    async ({ metric, frameEnd, targetValue }) => {
      const athlete = await signInAthlete({ goals: [{ id: 'goal', metric, targetValue }] });

      await athlete.callFunction(
        'saveMeasurement',
        createSaveRequest({ measurementInput: createInput({ metric, frameEnd }) }),
      );

      expect(await readGoal(athlete)).toMatchObject({ status: 'achieved' });
    },
  );

  it('reopens the goal when the achieving measurement is deleted', async () => {
    const athlete = await signInAthlete({
      goals: [ACHIEVED_GOAL],
      measurements: [ACHIEVING_MEASUREMENT],
    });

    await athlete.callFunction('deleteMeasurement', { id: 'achieving' });

    expect(await readGoal(athlete)).toMatchObject({ status: 'active', achievedAt: null });
  });

  it('archives the goal instead when the free limit is taken', async () => {
    const athlete = await signInAthlete({
      goals: [ACHIEVED_GOAL, { metric: 'approach', targetValue: 70 }],
      measurements: [ACHIEVING_MEASUREMENT],
    });

    await athlete.callFunction('deleteMeasurement', { id: 'achieving' });

    expect(await readGoal(athlete)).toMatchObject({ status: 'archived' });
  });

  it('stays achieved when a later measurement also reached the target', async () => {
    const athlete = await signInAthlete({
      goals: [ACHIEVED_GOAL],
      measurements: [ACHIEVING_MEASUREMENT, { metric: 'standing', value: 55 }],
    });

    await athlete.callFunction('deleteMeasurement', { id: 'achieving' });

    expect(await readGoal(athlete)).toMatchObject({ status: 'achieved' });
  });
});

it('deletes a goal', async () => {
  const athlete = await signInAthlete({ goals: [ACTIVE_GOAL] });

  await athlete.callFunction('deleteGoal', { id: 'goal' });

  expect(await athlete.readCollection('goals')).toEqual([]);
});
