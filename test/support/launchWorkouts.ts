import { screen, waitFor } from '@testing-library/react-native';

import { waitUntilCacheIsStored } from './offlineApp';
import { createTestServices, renderApp } from './renderApp';
import { readCollection } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';
import { LEG_POWER } from '../../dev/seed/sampleWorkouts';
import { buildWorkout, buildWorkoutLog, writeWorkouts } from '../../dev/seed/seedWorkouts';

export const LOG_ROW_NAME = /: Leg power, \d of \d sets/;

/** Opens the Workouts tab for an athlete who has "Leg power" and one log of it per `logDaysAgo`. */
export async function launchWorkouts({ hasWorkout = true, logDaysAgo = [], ...athleteSeed } = {}) {
  const athlete = await createAthlete(athleteSeed);
  const workout = buildWorkout(athlete.userId, LEG_POWER);
  const logs = logDaysAgo.map((daysAgo) => buildWorkoutLog(workout, daysAgo));
  if (hasWorkout) await writeWorkouts([workout], logs);

  const app = renderApp(await createTestServices(athlete), '/workouts');
  await waitUntilCacheIsStored(app.services.storage);
  await screen.findByRole('button', { name: hasWorkout ? 'Start Leg power' : /^Create a workout/ });
  return {
    ...app,
    athlete,
    workout,
    logs,
    /** Waits until the athlete's collection on the server matches `expectedDocuments`. */
    expectServerDocuments: (collectionName, expectedDocuments) =>
      waitFor(async () =>
        expect(await readCollection(`users/${athlete.userId}/${collectionName}`)).toMatchObject(
          expectedDocuments,
        ),
      ),
  };
}
