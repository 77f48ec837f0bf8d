import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';

import { markFrames } from '../support/markFrames';
import {
  measureClip,
  pickClip,
  readMeasurements,
  submitMarks,
  waitForMeasurements,
} from '../support/measureFlow';
import { enterText, launchApp, pressButton } from '../support/renderApp';

function createRecordSeed(value, metric = 'standing') {
  return { measurements: [{ metric, value, daysAgo: 2 }] };
}

describe('value', () => {
  it('acceptance check 1: frames 1000 and 1120 at 240 fps give 0.5 s and 30.7 cm', async () => {
    await measureClip(await launchApp(), 'standing', 1000, 1120);

    expect(screen.getByLabelText('Flight time: 0.500 s')).toBeVisible();
    expect(screen.getByLabelText('Result: 30.7 cm')).toBeVisible();
    expect(await screen.findByText('30.7', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('states the precision and the disclaimer', async () => {
    await measureClip(await launchApp());

    expect(screen.getByLabelText('One frame: ±0.5 cm')).toBeVisible();
    expect(screen.getByText(/do not replace certified equipment/)).toBeVisible();
  });

  it('shows a sprint in seconds, compared with the record', async () => {
    await measureClip(await launchApp(createRecordSeed(1.76, 'sprint10')), 'sprint10', 120, 552);

    expect(screen.getByLabelText('Result: 1.80 s')).toBeVisible();
    expect(screen.getByText('0.04 s slower than your record')).toBeVisible();
  });

  it('shows how far a reach is from the hoop', async () => {
    const profile = { sport: 'basketball', position: 'center', standingReachCm: 270 };

    await measureClip(await launchApp({ profile }), 'reach');

    expect(screen.getByLabelText('Result: 300.7 cm')).toBeVisible();
    expect(screen.getByText('4.3 cm below')).toBeVisible();
  });

  it.each([
    [34, '3.3 cm to go'],
    [30.7, 'Goal achieved'],
  ])('describes 30.7 cm against a goal of %s cm as "%s"', async (targetValue, expectedText) => {
    await measureClip(await launchApp({ goals: [{ metric: 'standing', targetValue }] }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('records', () => {
  it('acceptance check 5: 52 cm after a best of 50 cm gets a PR badge and a PR point', async () => {
    const app = await launchApp(createRecordSeed(50, 'approach'));
    await pickClip(app, 'approach');
    // No frame count gives 52.0 cm at 240 fps; 293 frames at 450 fps do.
    await pressButton(/^Frame rate/);
    await enterText('Filmed at', '450');
    await pressButton('Use this rate');
    await markFrames(800, 1093);
    await pressButton('Submit');
    await pressButton('Yes, submit');

    expect(await screen.findByText('New personal record')).toBeVisible();
    expect(screen.getByText('2.0 cm higher than your record')).toBeVisible();
    await pressButton('Save');
    expect(await screen.findByTestId('record-point-52.0')).toBeOnTheScreen();
  });

  it('shows no badge for a tie', async () => {
    await measureClip(await launchApp(createRecordSeed(30.7)));

    expect(screen.getByText(/^Equal to your record/)).toBeVisible();
    expect(screen.queryByText('New personal record')).toBeNull();
  });

  it('returns to the marks, unsaved, from the second look at a gain above 25%', async () => {
    const app = await launchApp(createRecordSeed(24));
    await measureClip(app);

    await pressButton('Save');
    await pressButton('Check my marks');

    expect(app.getPathname()).toBe('/measure/marker');
    expect(await readMeasurements(app)).toHaveLength(1);
  });

  it('saves a gain above 25% once it is confirmed', async () => {
    const app = await launchApp(createRecordSeed(24));
    await measureClip(app);

    await pressButton('Save');
    await pressButton('It’s right, save it');

    await waitForMeasurements(app, 2);
  });
});

describe('Save', () => {
  it('opens Progress with the saved result', async () => {
    const app = await launchApp();
    await measureClip(app, 'approach');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^30.7 cm/ })).toBeVisible();
    expect(app.getPathname()).toBe('/progress');
  });

  it('acceptance check 4: a Pro athlete saves three standing jumps in one day', async () => {
    const app = await launchApp({ isPro: true });

    await measureClip(app, 'standing', 1000, 1120);
    await pressButton('Save and mark next');
    await submitMarks(1000, 1118);
    await pressButton('Save');
    await measureClip(app, 'standing', 1000, 1122);
    await pressButton('Save');

    const measurements = await waitForMeasurements(app, 3);
    expect(measurements.map(({ valueCm }) => valueCm).sort()).toEqual([29.6, 30.7, 31.7]);
  });

  it('queues one save for repeated taps', async () => {
    const app = await launchApp();
    await measureClip(app);
    await app.setOnline(false);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findAllByRole('button', { name: /^Pending/ })).toHaveLength(1);
  });

  it('keeps the result after a failed storage write, and saves it on the next tap', async () => {
    const app = await launchApp();
    await measureClip(app);
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Save');
    expect(await screen.findByText(STORAGE_ERROR_MESSAGE)).toBeVisible();
    await pressButton('Save');

    await waitForMeasurements(app, 1);
  });
});

describe.each(['Discard', 'Back'])('%s', (buttonName) => {
  it('returns to the same frame, from which a free athlete saves another attempt', async () => {
    const app = await launchApp();
    await measureClip(app, 'standing', 1000, 1120);

    await pressButton(buttonName);
    expect(screen.getByText(/^Frame 1120 \//)).toBeVisible();
    await submitMarks(1000, 1122);
    await pressButton('Save');

    expect(await waitForMeasurements(app, 1)).toMatchObject([{ valueCm: 31.7 }]);
  });
});
