import { screen } from '@testing-library/react-native';

import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';

import {
  APPROACH_GOAL,
  enterNewTarget,
  openGoals,
  RISING_JUMPS,
  STANDING_GOAL,
} from './goalScreens';
import { dropNextResponse } from '../../support/dropNextResponse';
import { waitForPathname } from '../../support/measureFlow';
import { enterText, navigateTo, pressButton } from '../../support/renderApp';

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
