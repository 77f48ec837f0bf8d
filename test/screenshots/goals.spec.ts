import { createFreeAthleteSeed, createProAthleteSeed } from '../../dev/seed/testAthletes';
import { clickButton, fillField } from '../support/browserControls';
import { test } from '../support/browserTest';

const GOALS_IN_EVERY_STATE = [
  { metric: 'standing', targetValue: 54, baselineValue: 43.2 },
  { metric: 'sprint10', targetValue: 1.7, baselineValue: 1.9 },
  {
    metric: 'approach',
    targetValue: 55,
    baselineValue: 51,
    status: 'achieved',
    achievedAt: Date.now(),
  },
  { metric: 'reach', targetValue: 310, baselineValue: 292, status: 'archived' },
];

test('empty list and first goal', async ({ page, openApp, captureScreen }) => {
  await openApp({ profile: { knowsJump: false, initialEstimateCm: 47 } }, '/goals');
  await page.getByText('No goals yet').waitFor();
  await captureScreen('goals/empty');

  await clickButton(page, 'New goal');
  await fillField(page, 'Target', '500');
  await clickButton(page, 'Save goal');
  await page.getByText(/Enter a target from/).waitFor();
  await captureScreen('goals/editor-invalid');

  await page.route(/saveGoal/, (route) => route.abort());
  await page.getByRole('radio', { name: '52 cm' }).click();
  await clickButton(page, 'Save goal');
  await page.getByText(/can’t be reached/).waitFor();
  await captureScreen('goals/editor-offline');
});

test('goals in every state', async ({ page, openApp, captureScreen }) => {
  await openApp({ ...createFreeAthleteSeed(), goals: GOALS_IN_EVERY_STATE }, '/goals');
  await page.getByText('Paused on the free plan').waitFor();
  await captureScreen('goals/list');

  for (const [title, action, screenName] of [
    ['Standing jump 54 cm', 'Save goal', 'editor'],
    ['Max reach 310 cm', 'Reactivate goal', 'editor-locked'],
    ['Approach jump 55 cm', 'Set the next goal', 'achieved'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('button', { name: action }).waitFor();
    await captureScreen(`goals/${screenName}`);
    await clickButton(page, 'Back');
  }
});

test('sprint goal with Pro', async ({ page, openApp, captureScreen }) => {
  await openApp(createProAthleteSeed(), '/goals/edit?metric=sprint10');
  await fillField(page, 'Target', '1,72');
  await page.getByText(/to go from your latest/).waitFor();
  await captureScreen('goals/editor-sprint');
});

test('server unreachable before the first download', async ({ page, openApp, captureScreen }) => {
  await page.route(/:runQuery/, (route) => route.abort());
  await openApp({}, '/goals');
  await page.getByText('Your goals haven’t loaded').waitFor();
  await captureScreen('goals/unreachable');

  await clickButton(page, 'Back');
  await page.getByText('Ready to fly?').waitFor();
  await captureScreen('home/unreachable');
});
