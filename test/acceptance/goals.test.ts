import { screen } from '@testing-library/react-native';

import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';
import { formatDayAndMonth } from '@/logic/dateFormat';
import { addDays } from '@/logic/dates';

import { readCollection } from '../../dev/seed/adminFirestore';
import { writeEntitlement } from '../../dev/seed/createAthlete';
import { dropNextResponse } from '../support/dropNextResponse';
import { waitForPathname } from '../support/measureFlow';
import { buildDailySeeds } from '../support/progressSeeds';
import { enterText, launchApp, navigateTo, pressButton, pressControl } from '../support/renderApp';

const STANDING_GOAL = { metric: 'standing', targetValue: 50, baselineValue: 40 };
const APPROACH_GOAL = { metric: 'approach', targetValue: 60 };
const SPRINT_GOAL = { metric: 'sprint10', targetValue: 1.8 };

const RISING_JUMPS = buildDailySeeds('standing', [40, 41, 42]);

async function openGoals(seed?) {
  const app = await launchApp(seed);
  await navigateTo('/goals');
  await screen.findByRole('button', { name: 'New goal' });
  return {
    ...app,
    readGoals: () => readCollection(`users/${app.athlete.userId}/goals`),
  };
}

async function enterNewTarget(text) {
  await pressButton('New goal');
  await enterText('Target', text);
}

describe('estimate', () => {
  it('acceptance check 9: estimates 45 cm for 3 days after daily bests of 40, 41 and 42 cm', async () => {
    const { athlete } = await openGoals({ measurements: RISING_JUMPS });
    const latestDate = athlete.measurements.at(-1).localDate;
    const expectedDate = formatDayAndMonth(addDays(latestDate, 3), latestDate);

    await enterNewTarget('45');
    expect(screen.getByText(`Around ${expectedDate}`)).toBeVisible();

    await pressButton('Save goal');
    expect(await screen.findByText(`On pace for ${expectedDate}`)).toBeVisible();
  });

  it('estimates a sprint target that is typed with a comma', async () => {
    await openGoals({ measurements: buildDailySeeds('sprint10', [1.9, 1.88, 1.86]) });

    await pressButton('New goal');
    await pressControl('radio', 'Sprint');
    await enterText('Target', '1,76');

    expect(screen.getByText(/^5 days from now/)).toBeVisible();
  });

  it('says how many more days of data are needed', async () => {
    await openGoals({ measurements: buildDailySeeds('standing', [40, 41]) });

    await enterNewTarget('45');

    expect(screen.getByText('Not enough data')).toBeVisible();
    expect(screen.getByText(/Measure on 1 more day/)).toBeVisible();
  });

  it('says that a target is not reachable with a worsening trend', async () => {
    await openGoals({ measurements: buildDailySeeds('standing', [42, 41, 40]) });

    await enterNewTarget('45');

    expect(screen.getByText('At current pace, not reachable')).toBeVisible();
  });
});

describe('editor', () => {
  it('rejects a target that does not beat the record', async () => {
    await openGoals({ measurements: RISING_JUMPS });

    await enterNewTarget('42');
    await pressButton('Save goal');

    expect(await screen.findByText('Aim higher than your record of 42.0 cm.')).toBeVisible();
  });

  it('edits the one active goal of a free user', async () => {
    const app = await openGoals({ goals: [STANDING_GOAL] });

    await pressButton(/^Standing jump 50 cm/);
    await enterText('Target', ' 42,5 ');
    await pressButton('Save goal');

    expect(await screen.findByText('Standing jump 42.5 cm')).toBeVisible();
    expect(await app.readGoals()).toMatchObject([{ targetValue: 42.5, baselineValue: 40 }]);
  });

  it.each([
    ['active', 'Archive', 'archived'],
    ['archived', 'Reactivate goal', 'active'],
  ])('changes an %s goal with "%s"', async (status, buttonName, expectedStatus) => {
    const app = await openGoals({ goals: [{ ...STANDING_GOAL, status }] });

    await pressButton(/^Standing jump 50 cm/);
    await pressButton(buttonName);

    await waitForPathname(app, '/goals');
    expect(await app.readGoals()).toMatchObject([{ status: expectedStatus }]);
  });

  it('deletes a goal after confirmation', async () => {
    const app = await openGoals({ goals: [STANDING_GOAL] });

    await pressButton(/^Standing jump 50 cm/);
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect(await screen.findByText('No goals yet')).toBeVisible();
    expect(await app.readGoals()).toEqual([]);
  });

  it('starts the next goal from an achieved one', async () => {
    await openGoals({ goals: [{ ...APPROACH_GOAL, status: 'achieved', achievedAt: Date.now() }] });

    await pressButton(/^Approach jump 60 cm, Achieved on/);
    await pressButton('Set the next goal');

    expect(await screen.findByRole('radio', { name: 'Approach' })).toBeChecked();
  });

  it('keeps the form when the server is unreachable', async () => {
    const app = await openGoals();
    await app.setOnline(false);

    await enterNewTarget('45');
    await pressButton('Save goal');

    expect(await screen.findByText(CONNECTION_ERROR_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('45');
  });

  it('stores one goal when a save is retried after a lost response', async () => {
    const app = await openGoals({ isPro: true });
    dropNextResponse(app.interceptor, 'saveGoal');
    await enterNewTarget('45');
    await pressButton('Save goal');
    await screen.findByText(CONNECTION_ERROR_MESSAGE);

    await pressButton('Save goal');

    await waitForPathname(app, '/goals');
    expect(await app.readGoals()).toHaveLength(1);
  });

  it('asks before discarding a typed target', async () => {
    await openGoals();
    await enterNewTarget('45');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  it('explains a link to a deleted goal', async () => {
    await openGoals();

    await navigateTo('/goals/edit?id=deleted');

    expect(await screen.findByText('This goal is gone')).toBeVisible();
  });
});

describe('free limit', () => {
  it('acceptance check 8: blocks a second goal with an upsell', async () => {
    const app = await openGoals({ goals: [STANDING_GOAL] });

    await pressButton('New goal');

    expect(app.getPathname()).toBe('/paywall');
  });

  it('blocks the reactivation of a second goal', async () => {
    const app = await openGoals({
      goals: [STANDING_GOAL, { ...APPROACH_GOAL, status: 'archived' }],
    });

    await pressButton(/^Approach jump 60 cm/);
    await pressButton('Reactivate goal');

    await waitForPathname(app, '/paywall');
    expect(app.interceptor.requests.map(({ functionName }) => functionName)).not.toContain(
      'saveGoal',
    );
  });

  it('opens the paywall when only the server knows that Pro has ended', async () => {
    const app = await openGoals({ isPro: true, goals: [APPROACH_GOAL] });
    await enterNewTarget('45');
    await writeEntitlement(app.athlete.userId, new Date(0));

    await pressButton('Save goal');

    await waitForPathname(app, '/paywall');
    expect(await app.readGoals()).toHaveLength(1);
  });

  it('does not apply to a Pro user', async () => {
    const app = await openGoals({ isPro: true, goals: [APPROACH_GOAL] });

    await enterNewTarget('45');
    await pressButton('Save goal');

    await waitForPathname(app, '/goals');
    expect(await app.readGoals()).toHaveLength(2);
  });
});

describe('downgrade with three goals', () => {
  async function openAfterDowngrade() {
    const app = await openGoals({
      isPro: true,
      goals: [STANDING_GOAL, APPROACH_GOAL, SPRINT_GOAL],
    });
    await writeEntitlement(app.athlete.userId, new Date(0));
    await app.setOnline(false);
    await app.setOnline(true);
    await screen.findByText('Chase more goals with Pro');
  }

  it('keeps the oldest goal active and shows the others as paused', async () => {
    await openAfterDowngrade();

    expect(screen.getByLabelText(/^Standing jump 50 cm, Not enough data/)).toBeVisible();
    expect(screen.getByLabelText('Approach jump 60 cm, Paused on the free plan')).toBeVisible();
    expect(screen.getByLabelText('10 m sprint 1.80 s, Paused on the free plan')).toBeVisible();
  });

  it('resumes the next oldest goal when the active one is archived', async () => {
    await openAfterDowngrade();

    await pressButton(/^Standing jump 50 cm/);
    await pressButton('Archive');

    expect(await screen.findByLabelText(/^Approach jump 60 cm, Not enough data/)).toBeVisible();
    expect(screen.getAllByText('Paused on the free plan')).toHaveLength(1);
  });
});
