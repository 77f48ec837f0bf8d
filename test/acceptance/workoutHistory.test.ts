import { screen } from '@testing-library/react-native';

import { createAthlete } from '../../dev/seed/createAthlete';
import { launchWorkouts, LOG_ROW_NAME } from '../support/launchWorkouts';
import { createTestServices, navigateTo, pressButton, renderApp } from '../support/renderApp';

describe('saved logs', () => {
  it('deletes a log and removes its day from the streak', async () => {
    const app = await launchWorkouts({ logDaysAgo: [0] });
    await pressButton(LOG_ROW_NAME);

    await pressButton('Delete log');

    expect(await screen.findByLabelText('Streak: 0')).toBeOnTheScreen();
    app.restart();
    await app.expectServerDocuments('workoutLogs', [{ deleted: true }]);
  });

  it.each(['/workouts', '/workout/history'])('applies the free window at %s', async (pathname) => {
    await launchWorkouts({ logDaysAgo: [1, 10, 11] });

    await navigateTo(pathname);

    expect(await screen.findByText('2 older logs are kept')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: LOG_ROW_NAME })).toHaveLength(1);
  });

  it('mounts only part of a long history', async () => {
    await launchWorkouts({
      isPro: true,
      logDaysAgo: Array.from({ length: 400 }, (_, daysAgo) => daysAgo),
    });

    await pressButton('See all logs');

    expect((await screen.findAllByRole('button', { name: LOG_ROW_NAME })).length).toBeLessThan(40);
  });

  it('locks a link to a log before the free window', async () => {
    const app = await launchWorkouts({ logDaysAgo: [10] });

    await navigateTo(`/workout/history/${app.logs[0].id}`);

    expect(await screen.findByText('This log is kept safe')).toBeOnTheScreen();
  });
});

describe('streak', () => {
  it('counts days that have only a measurement', async () => {
    const measurements = [0, 2].map((daysAgo) => ({ metric: 'standing', value: 40, daysAgo }));

    await launchWorkouts({ logDaysAgo: [1], measurements });

    expect(await screen.findByLabelText('Streak: 3')).toBeOnTheScreen();
  });

  it('counts days before the free window', async () => {
    await launchWorkouts({ logDaysAgo: [0, 1, 2, 3, 4, 5, 6, 7, 8] });

    expect(await screen.findByLabelText('Streak: 9')).toBeOnTheScreen();
  });
});

describe('a failed first download of the logs', () => {
  async function launchWithoutLogs() {
    const { interceptor } = renderApp(await createTestServices(await createAthlete()), '/workouts');
    interceptor.handleRequest = ({ body }, sendRequest) =>
      body.includes('"workoutLogs"') ? new Response('', { status: 503 }) : sendRequest();
    await screen.findByText('Your workouts haven’t loaded');
  }

  it('shows no streak count', async () => {
    await launchWithoutLogs();

    expect(screen.getByLabelText('Streak: not loaded')).toBeOnTheScreen();
  });

  it('offers a retry in place of the list', async () => {
    await launchWithoutLogs();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});
