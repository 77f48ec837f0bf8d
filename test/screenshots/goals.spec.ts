import { createFreeAthleteSeed } from '../../dev/seed/testAthletes';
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

  await page.getByRole('button', { name: 'New goal' }).click();
  await page.getByRole('textbox', { name: 'Target' }).fill('500');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await page.getByText(/Enter a target from/).waitFor();
  await captureScreen('goals/editor-invalid');

  await page.route(/saveGoal/, (route) => route.abort());
  await page.getByRole('radio', { name: '52 cm' }).click();
  await page.getByRole('button', { name: 'Save goal' }).click();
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
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
