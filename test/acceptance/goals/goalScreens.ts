import { screen } from '@testing-library/react-native';

import { readCollection } from '../../../dev/seed/adminFirestore';
import { buildDailySeeds } from '../../support/progressSeeds';
import { enterText, launchApp, navigateTo, pressButton } from '../../support/renderApp';

export const STANDING_GOAL = { metric: 'standing', targetValue: 50, baselineValue: 40 };
export const APPROACH_GOAL = { metric: 'approach', targetValue: 60 };

export const RISING_JUMPS = buildDailySeeds('standing', [40, 41, 42]);

export async function openGoals(seed?) {
  const app = await launchApp(seed);
  await navigateTo('/goals');
  await screen.findByRole('button', { name: 'New goal' });
  return {
    ...app,
    readGoals: () => readCollection(`users/${app.athlete.userId}/goals`),
  };
}

export async function enterNewTarget(text) {
  await pressButton('New goal');
  await enterText('Target', text);
}
