import { screen } from '@testing-library/react-native';

import { APPROACH_GOAL, enterNewTarget, openGoals, STANDING_GOAL } from './goalScreens';
import { writeEntitlement } from '../../../dev/seed/createAthlete';
import { waitForPathname } from '../../support/measureFlow';
import { pressButton } from '../../support/renderApp';

const SPRINT_GOAL = { metric: 'sprint10', targetValue: 1.8 };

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
