import { persistSignIn } from '../../dev/browser/previewSession';
import { createAthlete } from '../../dev/seed/createAthlete';
import {
  buildWorkout,
  buildWorkoutLog,
  seedWorkoutHistory,
  writeWorkouts,
} from '../../dev/seed/seedWorkouts';
import { expect, test } from '../support/browserTest';

async function openWorkouts(page, athlete) {
  await persistSignIn(page, athlete);
  await page.goto('/workouts');
}

async function openWithHistory(page, seed, logCount) {
  const athlete = await createAthlete(seed);
  await seedWorkoutHistory(athlete.userId, logCount);
  await openWorkouts(page, athlete);
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('empty tab and editor', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/workouts');
  await page.getByText('Build your first workout').waitFor();
  await captureScreen('workouts/tab-empty');

  await clickButton(page, 'Create a workout');
  await fillField(page, 'Sets, exercise 1', '0');
  await fillField(page, 'Load (kg), exercise 1', '-5');
  await clickButton(page, 'Save');
  await page.getByText('Give your workout a name.').waitFor();
  await captureScreen('workouts/editor-errors');

  await fillField(page, 'Workout name', 'Leg power');
  await fillField(page, 'Name, exercise 1', 'squ');
  await clickButton(page, 'Back squat');
  await fillField(page, 'Sets, exercise 1', '3');
  await fillField(page, 'Load (kg), exercise 1', '42,5');
  await clickButton(page, 'Add exercise');
  await captureScreen('workouts/editor');
});

test('failed first download', async ({ page, openApp, captureScreen }) => {
  await page.route(/:runQuery/, (route) => route.abort());
  await openApp({}, '/workouts');
  await page.getByText('Your workouts haven’t loaded').waitFor();
  await captureScreen('workouts/tab-unreachable');
});

test('free tab, workout and saved log', async ({ page, captureScreen }) => {
  await openWithHistory(page, { profile: { sport: 'basketball', position: 'shooting_guard' } }, 24);
  await page.getByRole('button', { name: 'See all logs' }).waitFor();
  await captureScreen('workouts/tab');
  await scrollToHeading(page, 'Recommended');
  await captureScreen('workouts/recommended-locked');

  await clickButton(page, /^Open Upper body and core/);
  await captureScreen('workouts/workout');
  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: 'Delete workout' }).scrollIntoViewIfNeeded();
  await captureScreen('workouts/editor-delete');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await clickButton(page, 'See all logs');
  await captureScreen('workouts/history-free');
  await clickButton(page, /^Yesterday: Leg power/);
  await captureScreen('workouts/saved-log');
});

test('log in progress', async ({ page, captureScreen }) => {
  await openWithHistory(page, {}, 4);
  await clickButton(page, 'Start Leg power');
  await fillField(page, 'Load (kg), Back squat, set 3', '42.5');
  for (const setIndex of [0, 1, 2, 3]) await page.getByRole('checkbox').nth(setIndex).click();
  await captureScreen('workouts/log');

  await clickButton(page, 'Save workout');
  await captureScreen('workouts/log-incomplete');
  await clickButton(page, 'Keep training');

  await fillField(page, 'Reps, Back squat, set 2', '0');
  await fillField(page, 'Load (kg), Back squat, set 1', '102.25');
  await clickButton(page, 'Save workout');
  await captureScreen('workouts/log-error');

  await clickButton(page, 'Back');
  await page.getByRole('button', { name: /^Resume Leg power/ }).scrollIntoViewIfNeeded();
  await captureScreen('workouts/tab-in-progress');
});

test('recommended plan and two years of logs', async ({ page, captureScreen }) => {
  await openWithHistory(
    page,
    { isPro: true, profile: { position: 'middle_blocker', trainingDaysPerWeek: 6 } },
    416,
  );
  await clickButton(page, /^Open Quick block/);
  await captureScreen('workouts/recommended-workout');

  await clickButton(page, 'Start workout');
  await clickButton(page, 'Complete all');
  await captureScreen('workouts/recommended-log');

  await clickButton(page, 'Save workout');
  await page.getByText('Workout logged').waitFor();
  await expect(page.getByText('Workout logged')).toBeHidden();
  await scrollToHeading(page, 'Recommended');
  await captureScreen('workouts/recommended');

  await clickButton(page, 'See all logs');
  await captureScreen('workouts/history-pro');
});

test('recommended plan while loading and after a failure', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const pendingRoute = new Promise((resolve) => page.route('**/getRecommended', resolve));
  await openApp({ isPro: true }, '/workouts');
  await page.getByRole('progressbar', { name: 'Building your plan' }).waitFor();
  await page.getByText('Create a workout').waitFor();
  await scrollToHeading(page, 'Recommended');
  await captureScreen('workouts/recommended-loading');

  await (await pendingRoute).abort();
  await page.getByText('Your plan couldn’t be loaded').waitFor();
  await scrollToHeading(page, 'Recommended');
  await captureScreen('workouts/recommended-error');
});

test('long names and a log outside the free window', async ({ page, captureScreen }) => {
  const athlete = await createAthlete();
  const workout = buildWorkout(athlete.userId, {
    name: 'Pre-season Tuesday evening strength and countermovement jump',
    exercises: [{ name: 'W'.repeat(60), sets: 20, reps: 200, loadKg: 999.5, restS: 1800 }],
  });
  const oldLog = buildWorkoutLog(workout, 30);
  const shortNameWorkout = buildWorkout(athlete.userId, { ...workout, name: 'Limits' });
  await writeWorkouts([workout, shortNameWorkout], [buildWorkoutLog(workout, 1), oldLog]);
  await openWorkouts(page, athlete);
  await page.getByText('1 older log is kept').waitFor();
  await captureScreen('workouts/long-names-tab');

  await clickButton(page, /^Open Pre-season/);
  await captureScreen('workouts/long-names-workout');

  await clickButton(page, 'Back');
  await clickButton(page, 'Start Limits');
  await captureScreen('workouts/long-names-log');

  await page.goto(`/workout/history/${oldLog.id}`);
  await page.getByText('This log is kept safe').waitFor();
  await captureScreen('workouts/saved-log-locked');
});
