import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { MS_PER_DAY } from '@/logic/dates';

import { launchWorkouts, LOG_ROW_NAME } from '../support/launchWorkouts';
import { enterText, pressButton, pressControl } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FIRST_SET = 'Back squat, set 1';
const FIRST_LOAD = `Load (kg), ${FIRST_SET}`;

async function launchWithFirstSetDone() {
  const app = await launchWorkouts();
  const { clock } = app.services;
  const startTime = clock.getNow();
  // Time advances only through `offsetMs`.
  clock.getNow = () => startTime + clock.offsetMs;
  await pressButton('Start Leg power');
  await enterText(FIRST_LOAD, '42,5');
  await pressControl('checkbox', FIRST_SET);
  return app;
}

async function saveFirstSet() {
  await pressButton('Save workout');
  await pressButton('Save 1 of 6 sets');
}

async function saveWithFailingDraftRemoval({ services }) {
  jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Injected failure'));
  await saveFirstSet();
  await screen.findByText(STORAGE_ERROR_MESSAGE);
}

describe('log screen', () => {
  it('saves the adjusted load, and unticked sets as skipped', async () => {
    await launchWithFirstSetDone();

    await saveFirstSet();
    await pressButton(LOG_ROW_NAME);

    expect(await screen.findByLabelText('Back squat, set 1: 8 × 42.5 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Back squat, set 2: Skipped')).toBeOnTheScreen();
  });

  it('starts the next log unticked, from the last load', async () => {
    await launchWithFirstSetDone();
    await saveFirstSet();

    await pressButton('Start Leg power');

    expect(await screen.findByLabelText(FIRST_LOAD)).toHaveDisplayValue('42.5');
    expect(screen.getByText('0 of 6 sets')).toBeOnTheScreen();
  });

  it('completes all sets, an added one included, in one tap', async () => {
    await launchWithFirstSetDone();
    await pressButton('Add set to Back squat');

    await pressButton('Complete all');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(7);
  });

  it('opens once on a double tap', async () => {
    const app = await launchWorkouts();
    const startButton = screen.getByRole('button', { name: 'Start Leg power' });
    await act(async () => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });
    await screen.findByText('0 of 6 sets');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/workouts');
  });

  it('offers to complete all sets when none is ticked', async () => {
    await launchWorkouts();
    await pressButton('Start Leg power');

    await pressButton('Save workout');
    await pressButton('Complete all and save');

    expect(await screen.findByText('6 of 6 sets · 1,320 kg')).toBeOnTheScreen();
  });

  it('names an invalid set and stays open', async () => {
    await launchWithFirstSetDone();
    await enterText('Reps, Split squat, set 2', '0');

    await pressButton('Save workout');

    expect(screen.getByText('Check set 2 of Split squat.')).toBeOnTheScreen();
    expect(screen.getByText('Reps must be a whole number from 1 to 200.')).toBeOnTheScreen();
  });

  it('shows a storage failure and saves one log on the next attempt', async () => {
    const app = await launchWithFirstSetDone();
    await saveWithFailingDraftRemoval(app);

    await saveFirstSet();

    expect(await screen.findAllByRole('button', { name: LOG_ROW_NAME })).toHaveLength(1);
  });
});

describe('rest countdown', () => {
  it('subtracts time during which no timer ran', async () => {
    const app = await launchWithFirstSetDone();
    await screen.findByRole('timer', { name: 'Rest: 1:30' });

    app.services.clock.offsetMs = 48_000;

    expect(await screen.findByRole('timer', { name: 'Rest: 0:42' })).toBeOnTheScreen();
  });

  it('keeps the screen awake once it starts', async () => {
    useKeepAwake.mockClear();
    await launchWorkouts();
    await pressButton('Start Leg power');
    await screen.findByText('0 of 6 sets');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressControl('checkbox', FIRST_SET);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('is extended by 15 seconds', async () => {
    await launchWithFirstSetDone();

    await pressButton('Rest 15 seconds longer');

    expect(screen.getByRole('timer', { name: 'Rest: 1:45' })).toBeOnTheScreen();
  });

  it.each([
    ['vibrates when it ends', 90_000, 1],
    ['does not vibrate when it ended in the background', 600_000, 0],
  ])('%s', async (_title, elapsedMs, expectedCallCount) => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const app = await launchWithFirstSetDone();

    app.services.clock.offsetMs = elapsedMs;

    await waitFor(() => expect(screen.queryAllByRole('timer').length).toBe(0));
    expect(vibrate).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('log in progress', () => {
  it('survives the app being closed, with its countdown', async () => {
    const app = await launchWithFirstSetDone();

    app.services.clock.offsetMs = 30_000;
    app.restart();
    await pressControl('tab', 'Workouts');
    await pressButton('Resume Leg power, 1 of 6 sets');

    expect(await screen.findByRole('checkbox', { name: FIRST_SET })).toBeChecked();
    expect(screen.getByLabelText(FIRST_LOAD)).toHaveDisplayValue('42,5');
    expect(screen.getByRole('timer', { name: 'Rest: 1:00' })).toBeOnTheScreen();
  });

  it('can be saved after its workout is deleted', async () => {
    await launchWithFirstSetDone();
    await pressButton('Back');
    await pressButton(/^Open Leg power/);
    await pressButton('Edit');
    await pressButton('Delete workout');

    await pressButton(/^Resume Leg power/);
    await saveFirstSet();

    expect(await screen.findByRole('button', { name: LOG_ROW_NAME })).toBeOnTheScreen();
  });

  it('can be moved to today when it is resumed days later', async () => {
    const app = await launchWithFirstSetDone();
    await pressButton('Back');
    app.services.clock.offsetMs = 3 * MS_PER_DAY;
    await pressButton(/^Resume Leg power/);

    await pressButton('Use today');
    await saveFirstSet();

    expect(await screen.findByRole('button', { name: /^Today: Leg power/ })).toBeOnTheScreen();
  });

  it('is not resumed when its log was stored before the app closed', async () => {
    const app = await launchWithFirstSetDone();
    await saveWithFailingDraftRemoval(app);

    app.restart();
    await pressControl('tab', 'Workouts');
    await pressButton('Start Leg power');

    expect(await screen.findByText('0 of 6 sets')).toBeOnTheScreen();
  });

  it('is removed by Discard', async () => {
    await launchWithFirstSetDone();

    await pressButton('Discard this log');
    await pressButton('Discard');
    await pressButton('Start Leg power');

    expect(await screen.findByLabelText(FIRST_LOAD)).toHaveDisplayValue('40');
  });
});
