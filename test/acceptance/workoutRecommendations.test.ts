import { screen } from '@testing-library/react-native';

import { writeDocuments } from '../../dev/seed/adminFirestore';
import { writeEntitlement } from '../../dev/seed/createAthlete';
import { launchWorkouts } from '../support/launchWorkouts';
import { pressButton, pressControl } from '../support/renderApp';

async function launchWithLiberoPlan() {
  const app = await launchWorkouts({ isPro: true, profile: { position: 'libero' } });
  await screen.findByRole('button', { name: 'Start Read and react' });
  return app;
}

async function reconnectNetwork(app) {
  await app.setOnline(false);
  await app.setOnline(true);
}

async function changePosition(app, position) {
  await writeDocuments([[`users/${app.athlete.userId}`, { position }]]);
  await reconnectNetwork(app);
}

async function expireSubscription(app) {
  await writeEntitlement(app.athlete.userId, new Date(Date.now() - 1000));
  await reconnectNetwork(app);
}

async function logRecommendedWorkout() {
  await pressButton('Start Read and react');
  await pressButton('Complete all');
  await pressButton('Save workout');
}

it('leads a free user from the locked plan to the paywall', async () => {
  const app = await launchWorkouts();

  await pressButton('Unlock with Pro');

  expect(app.getPathname()).toBe('/paywall');
});

it('says that the plan is general guidance and that young athletes lift supervised', async () => {
  await launchWithLiberoPlan();

  expect(screen.getByText(/general guidance.*under 18 should lift supervised/)).toBeOnTheScreen();
});

it('marks a logged workout as done this week', async () => {
  await launchWithLiberoPlan();

  await logRecommendedWorkout();

  expect(await screen.findByText('Day 3 · Done this week')).toBeOnTheScreen();
});

it('shows the plan after an offline restart', async () => {
  const app = await launchWithLiberoPlan();
  await app.setOnline(false);

  app.restart();
  await pressControl('tab', 'Workouts');

  expect(await screen.findByText('Read and react')).toBeOnTheScreen();
});

it('replaces the plan when the profile changes', async () => {
  const app = await launchWithLiberoPlan();

  await changePosition(app, 'middle_blocker');

  expect(await screen.findByText('Quick block')).toBeOnTheScreen();
  expect(screen.queryByText('Read and react')).toBeNull();
});

it('reports a failed update and recovers on retry', async () => {
  const app = await launchWithLiberoPlan();
  const handleRequest = jest
    .spyOn(app.interceptor, 'handleRequest')
    .mockImplementation(({ functionName }, sendRequest) =>
      functionName === 'getRecommended'
        ? Promise.reject(new TypeError('Injected failure'))
        : sendRequest(),
    );
  await changePosition(app, 'middle_blocker');
  await screen.findByText(/Your plan couldn’t be updated/);

  handleRequest.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Quick block')).toBeOnTheScreen();
});

it('locks the plan and keeps its logs after a downgrade', async () => {
  const app = await launchWithLiberoPlan();
  await logRecommendedWorkout();

  await expireSubscription(app);

  await screen.findByRole('button', { name: 'Unlock with Pro' });
  expect(screen.queryByRole('button', { name: 'Start Read and react' })).toBeNull();
  expect(screen.getByRole('button', { name: /: Read and react, / })).toBeOnTheScreen();
});

it('locks an open recommended workout after a downgrade', async () => {
  const app = await launchWithLiberoPlan();
  await pressButton(/^Open Read and react/);

  await expireSubscription(app);

  expect(await screen.findByText('This workout is part of Pro')).toBeOnTheScreen();
});
