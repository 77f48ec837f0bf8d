import { screen } from '@testing-library/react-native';

import { launchOfflineApp } from '../support/offlineApp';
import { launchApp, pressButton } from '../support/renderApp';
import { createMeasurementSave } from '../sync/operations';

const OLD_RECORD_SEED = {
  measurements: [
    { metric: 'standing', value: 80, daysAgo: 20 },
    { metric: 'standing', value: 44, daysAgo: 1 },
    { metric: 'standing', value: 45 },
    { metric: 'sprint10', value: 1.85, daysAgo: 10 },
  ],
};

it('shows the latest value, the record and today’s status of each metric', async () => {
  await launchApp(OLD_RECORD_SEED);

  expect(await screen.findByLabelText('Standing jump, 45.0 cm, Measured today')).toBeVisible();
  expect(screen.getByText('Record 80.0')).toBeVisible();
  expect(screen.getByLabelText('10 m sprint, 1.85 s, Not yet today')).toBeVisible();
  expect(screen.getByLabelText('Max reach, no result, Tap to measure')).toBeVisible();
});

it('shows a measurement as pending until the network returns', async () => {
  const app = await launchOfflineApp({}, () => [createMeasurementSave()]);
  await screen.findByLabelText('Standing jump, no result, Result pending');

  await app.setOnline(true);

  expect(await screen.findByLabelText('Standing jump, 30.7 cm, Measured today')).toBeVisible();
});

it('shows the streak', async () => {
  await launchApp(OLD_RECORD_SEED);

  expect(await screen.findByText('2-day streak')).toBeVisible();
});

it('shows the progress of the active goal', async () => {
  await launchApp({
    measurements: [{ metric: 'standing', value: 46 }],
    goals: [{ metric: 'standing', targetValue: 50, baselineValue: 40 }],
  });

  expect(await screen.findByText('4 cm to go')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
});

it('invites a new athlete to the first measurement', async () => {
  const app = await launchApp();

  await pressButton('Take your first measurement');

  expect(app.getPathname()).toBe('/measure/capture');
});

it.each([
  ['measured', /^10 m sprint, 1.85 s/, '/progress', 'Sprint'],
  ['never measured', /^Approach jump, no result/, '/measure/capture', 'Approach'],
])(
  'opens the screen for a %s metric from its tile',
  async (_, tileName, expectedPathname, metricName) => {
    const app = await launchApp(OLD_RECORD_SEED);

    await pressButton(tileName);

    expect(app.getPathname()).toBe(expectedPathname);
    expect(await screen.findByRole('radio', { name: metricName })).toBeChecked();
  },
);

it('deletes a mistaken record that is older than the free window', async () => {
  await launchApp(OLD_RECORD_SEED);

  await pressButton('Standing jump record, 80.0 cm');
  await pressButton(/^Delete/);

  expect(await screen.findByText('Record 45.0')).toBeVisible();
});

it('opens Capture on a metric that the daily limit still allows', async () => {
  const app = await launchApp(OLD_RECORD_SEED);
  await screen.findByText('Measured today');

  await pressButton('Measure');

  expect(await screen.findByRole('radio', { name: 'Approach' })).toBeChecked();
  expect(app.getPathname()).toBe('/measure/capture');
});
