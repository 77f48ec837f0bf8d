import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchWorkouts } from '../support/launchWorkouts';
import { enterText, pressButton, pressControl } from '../support/renderApp';

const BACK_SQUAT = { name: 'Back squat', sets: 3, reps: 8, loadKg: 40, restS: 90, order: 0 };
const DONE_SET = { exerciseIndex: 0, reps: 8, loadKg: 40, done: true };
const EXPECTED_LOG = { workoutName: 'Squats', sets: [DONE_SET, DONE_SET, DONE_SET] };

async function fillNewWorkout() {
  await pressButton('New workout');
  await enterText('Workout name', 'Squats');
  await enterText('Name, exercise 1', 'Back squat');
  await enterText('Sets, exercise 1', '3');
  await enterText('Reps, exercise 1', '8');
  await enterText('Load (kg), exercise 1', '40');
  await enterText('Rest (s), exercise 1', '90');
}

async function createAndLogWorkout() {
  await fillNewWorkout();
  await pressButton('Save');
  await pressButton('Start Squats');
  for (const setNumber of [1, 2, 3]) await pressControl('checkbox', `Back squat, set ${setNumber}`);
  await pressButton('Save workout');
}

async function openEditor() {
  await pressButton(/^Open Leg power/);
  await pressButton('Edit');
}

it('acceptance check 10: a new workout is logged and the streak shows 1', async () => {
  const app = await launchWorkouts({ hasWorkout: false });
  expect(await screen.findByLabelText('Streak: 0')).toBeOnTheScreen();

  await createAndLogWorkout();

  expect(await screen.findByLabelText('Streak: 1')).toBeOnTheScreen();
  await app.expectServerDocuments('workouts', [{ source: 'user', exercises: [BACK_SQUAT] }]);
  await app.expectServerDocuments('workoutLogs', [EXPECTED_LOG]);
});

it('acceptance check 10: offline, the log survives a restart and syncs later', async () => {
  const app = await launchWorkouts({ hasWorkout: false });
  await app.setOnline(false);

  await createAndLogWorkout();
  await screen.findByText('Workout logged');
  app.restart();
  await pressControl('tab', 'Workouts');

  expect(await screen.findByLabelText('Streak: 1')).toBeOnTheScreen();
  await app.expectServerDocuments('workoutLogs', []);
  await app.setOnline(true);
  await app.expectServerDocuments('workouts', [{ exercises: [BACK_SQUAT] }]);
  await app.expectServerDocuments('workoutLogs', [EXPECTED_LOG]);
});

it('shows a message for each invalid field and keeps the form', async () => {
  await launchWorkouts();
  await openEditor();
  await enterText('Workout name', ' ');
  await enterText('Sets, exercise 1', '0');
  await enterText('Load (kg), exercise 2', '-5');

  await pressButton('Save');

  expect(await screen.findByText('Give your workout a name.')).toBeOnTheScreen();
  expect(screen.getByText('Sets must be a whole number from 1 to 20.')).toBeOnTheScreen();
  expect(screen.getByText('Load must be a number from 0 to 1000 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load (kg), exercise 2')).toHaveDisplayValue('-5');
});

it('refuses a workout without exercises until one is added', async () => {
  await launchWorkouts();
  await pressButton('New workout');
  await pressButton('Remove exercise 1');

  await pressButton('Save');
  await screen.findByText('Add at least one exercise.');
  await pressButton('Add exercise');

  expect(screen.queryByText('Add at least one exercise.')).toBeNull();
});

it('saves a load typed as 42,5', async () => {
  const app = await launchWorkouts();
  await openEditor();

  await enterText('Load (kg), exercise 1', '42,5');
  await pressButton('Save');

  await app.expectServerDocuments('workouts', [{ exercises: [{ loadKg: 42.5 }, { loadKg: 20 }] }]);
});

it('syncs a name of the maximum length in multibyte characters', async () => {
  const app = await launchWorkouts();
  const name = `${'跳'.repeat(40)}${'🏐'.repeat(10)}`;
  await openEditor();

  await enterText('Workout name', name);
  await pressButton('Save');

  await app.expectServerDocuments('workouts', [{ name }]);
});

it('creates one workout on a double tap', async () => {
  await launchWorkouts();
  await fillNewWorkout();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findAllByRole('button', { name: 'Start Squats' })).toHaveLength(1);
});

it('adds, reorders and removes exercises', async () => {
  const app = await launchWorkouts();
  await openEditor();

  await pressButton('Add exercise');
  await enterText('Name, exercise 3', 'box');
  await pressButton('Box jump');
  await pressButton('Move exercise 3 up');
  await pressButton('Remove exercise 1');
  await pressButton('Remove');
  await pressButton('Save');

  await app.expectServerDocuments('workouts', [
    {
      exercises: [
        { name: 'Box jump', loadKg: 0, order: 0 },
        { name: 'Split squat', loadKg: 20, order: 1 },
      ],
    },
  ]);
});

it('asks before leaving unsaved changes', async () => {
  await launchWorkouts();
  await openEditor();
  await pressButton('Move exercise 1 down');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('leaves a saved log unchanged when its workout is edited', async () => {
  await launchWorkouts({ logDaysAgo: [1] });
  await openEditor();
  await enterText('Workout name', 'Legs');
  await enterText('Name, exercise 1', 'Front squat');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Legs' });

  await pressButton('Back');
  await pressButton(/: Leg power, 6 of 6 sets/);

  expect(await screen.findByLabelText('Back squat, set 1: 8 × 40 kg')).toBeOnTheScreen();
});

it('deletes a workout and keeps its logs', async () => {
  const app = await launchWorkouts({ logDaysAgo: [1] });
  await openEditor();

  await pressButton('Delete workout');

  expect(await screen.findByText('Build your first workout')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /: Leg power, 6 of 6 sets/ })).toBeOnTheScreen();
  app.restart();
  await app.expectServerDocuments('workouts', [{ deleted: true }]);
  await app.expectServerDocuments('workoutLogs', [{ deleted: false }]);
});

it('restores a deleted workout with Undo', async () => {
  await launchWorkouts();
  await openEditor();
  await pressButton('Delete workout');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Start Leg power' })).toBeOnTheScreen();
});
