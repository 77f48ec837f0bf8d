import { expectRejection } from './requests';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { writeEntitlement } from '../../dev/seed/createAthlete';
import { LEG_POWER } from '../../dev/seed/sampleWorkouts';
import { buildWorkout, writeWorkouts } from '../../dev/seed/seedWorkouts';
import { signInAthlete } from '../support/firebaseClients';

const LIBERO = { isPro: true, profile: { position: 'libero', trainingDaysPerWeek: 2 } };

/** Applies `profileChanges`, calls the function and returns the non-deleted workouts by id. */
async function requestPlan(athlete, profileChanges = {}) {
  await writeDocuments([[`users/${athlete.userId}`, profileChanges]]);
  await athlete.callFunction('getRecommended');
  return (await athlete.readCollection('workouts')).filter(({ deleted }) => !deleted);
}

it('refuses a free user and copies nothing', async () => {
  const athlete = await signInAthlete();

  await expectRejection(athlete.callFunction('getRecommended'), 'pro_required');

  expect(await athlete.readCollection('workouts')).toEqual([]);
});

it('refuses a user whose subscription has expired', async () => {
  const athlete = await signInAthlete();
  await writeEntitlement(athlete.userId, new Date(Date.now() - 1000));

  await expectRejection(athlete.callFunction('getRecommended'), 'pro_required');
});

it('copies one recommended workout per training day for the position', async () => {
  const athlete = await signInAthlete(LIBERO);

  expect(await requestPlan(athlete)).toMatchObject([
    { name: 'Side-to-side power', source: 'recommended', recommendation: { dayNumber: 1 } },
    { name: 'Low stance strength', source: 'recommended', recommendation: { dayNumber: 2 } },
  ]);
});

it('selects the age band from the birth date', async () => {
  const athlete = await signInAthlete(LIBERO);

  const [workout] = await requestPlan(athlete, {
    birthDate: `${new Date().getFullYear() - 14}-01-01`,
  });

  expect(workout.id).toBe('recommended-libero-13-15-jump');
});

it('writes nothing on a repeated call', async () => {
  const athlete = await signInAthlete(LIBERO);
  const firstPlan = await requestPlan(athlete);

  await athlete.callFunction('getRecommended');

  expect(await athlete.readCollection('workouts')).toEqual(firstPlan);
});

it('replaces the plan after a profile change', async () => {
  const athlete = await signInAthlete(LIBERO);
  await requestPlan(athlete);

  const plan = await requestPlan(athlete, {
    sport: 'basketball',
    position: 'center',
    trainingDaysPerWeek: 1,
  });

  expect(plan).toMatchObject([{ name: 'Center essentials' }]);
});

it('restores the same ids when a profile change is reverted', async () => {
  const athlete = await signInAthlete(LIBERO);
  const firstPlan = await requestPlan(athlete);
  await requestPlan(athlete, { position: 'setter' });

  const plan = await requestPlan(athlete, { position: 'libero' });

  expect(plan.map(({ id }) => id)).toEqual(firstPlan.map(({ id }) => id));
});

it('leaves the workouts that the user made unchanged', async () => {
  const athlete = await signInAthlete(LIBERO);
  const workout = buildWorkout(athlete.userId, LEG_POWER);
  await writeWorkouts([workout], []);

  expect(await requestPlan(athlete)).toContainEqual(expect.objectContaining(workout));
});
