import { createFreeAthleteSeed, createProAthleteSeed } from '../../dev/seed/testAthletes';
import { test } from '../support/browserTest';
import { pickClip, submitMarks } from '../support/measureFlowInBrowser';
import { buildDailySeeds } from '../support/progressSeeds';
import { createMeasurementSave, createOutboxEntries } from '../sync/operations';

const METRIC_NAMES = ['Standing', 'Approach', 'Reach', 'Sprint'];
const PERIOD_NAMES = ['7 days', '30 days', '90 days', '1 year', 'All'];

const STATES = {
  'never-measured': {},
  'nothing-in-period': { measurements: [{ metric: 'standing', value: 45, daysAgo: 10 }] },
  'one-point': { measurements: buildDailySeeds('standing', [45.3]) },
  'equal-values': { measurements: buildDailySeeds('standing', [45, 45, 45, 45], 2) },
  decline: { measurements: buildDailySeeds('standing', [47.2, 46.4, 46.8, 44.9], 2) },
  outlier: {
    isPro: true,
    measurements: buildDailySeeds('standing', [43.2, 44.1, 43.8, 122.6, 45, 44.6, 46.2, 46.9], 4),
  },
  'distant-goal': {
    measurements: buildDailySeeds('standing', [44.1, 45, 44.6, 46.2], 2),
    goals: [{ metric: 'standing', targetValue: 80 }],
  },
};

for (const metricName of METRIC_NAMES) {
  test(`${metricName} in each period`, async ({ page, openApp, captureScreen }) => {
    await openApp(createProAthleteSeed(), '/progress');
    await page.getByRole('slider').waitFor();
    await page.getByRole('radio', { name: metricName }).click();
    for (const periodName of PERIOD_NAMES) {
      await page.getByRole('radio', { name: periodName }).click();
      await captureScreen(`progress/${metricName}-${periodName}`.toLowerCase().replace(' ', '-'));
    }
  });
}

for (const [stateName, seed] of Object.entries(STATES)) {
  test(`state ${stateName}`, async ({ page, openApp, captureScreen }) => {
    await openApp(seed, '/progress');
    await page
      .getByRole('slider')
      .or(page.getByRole('button', { name: 'Measure now' }))
      .waitFor();
    await captureScreen(`progress/${stateName}`);
  });
}

test('state loading', async ({ page, openApp, captureScreen }) => {
  await page.route(/:runQuery/, () => {});
  await openApp({}, '/progress');
  await page.getByLabel('Loading your progress').waitFor();
  await captureScreen('progress/loading');
});

test('state failed download', async ({ page, openApp, captureScreen }) => {
  await page.route(/:runQuery/, (route) => route.abort());
  await openApp({}, '/progress');
  await page.getByText('Your results haven’t loaded').waitFor();
  await captureScreen('progress/failed-download');
});

test('free plan and selection', async ({ page, openApp, captureScreen }) => {
  await openApp(createFreeAthleteSeed(), '/progress?metric=reach');
  await page.getByRole('slider').waitFor();
  await captureScreen('progress/free-reach');

  await page.getByRole('radio', { name: 'Sprint' }).click();
  await page.getByRole('slider', { name: /sprint/ }).click();
  await captureScreen('progress/selection');
});

test('measurement detail and Undo', async ({ page, openApp, captureScreen }) => {
  await openApp(
    { measurements: buildDailySeeds('reach', [296.2, 298.6]) },
    '/progress?metric=reach',
  );
  await page.getByRole('button', { name: /^298.6 cm/ }).click();
  await page.getByRole('button', { name: 'Make card' }).waitFor();
  await captureScreen('progress/detail');

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen('progress/undo');
});

test('locked and missing measurement', async ({ page, openApp, captureScreen }) => {
  const [older, record] = buildDailySeeds('standing', [42, 46], 20);
  await openApp({ measurements: [{ ...older, id: 'older' }, record] }, '/measurement/older');
  await page.getByText('This measurement is kept for you').waitFor();
  await captureScreen('progress/detail-locked');

  await page.goto('/measurement/unknown');
  await page.getByText('This measurement is gone').waitFor();
  await captureScreen('progress/detail-missing');
});

test('list with pending, rejected and swiped rows', async ({ page, openApp, captureScreen }) => {
  const { userId } = await openApp({
    measurements: buildDailySeeds('standing', [44, 45.3, 46.7], 5),
  });
  await page.evaluate(
    (entries) => Object.assign(localStorage, Object.fromEntries(entries)),
    createOutboxEntries(userId, [
      createMeasurementSave(),
      createMeasurementSave({ input: { fps: 120 } }),
    ]),
  );
  await page.route(/saveMeasurement/, (route) =>
    route.request().postData()?.includes('"fps":120') ? route.abort() : route.continue(),
  );
  await page.goto('/progress');
  await page.getByText('Not saved', { exact: true }).waitFor();
  await page.setViewportSize({ width: 360, height: 640 });
  await page.getByText('1 older jump is kept').scrollIntoViewIfNeeded();
  await captureScreen('progress/list');

  const row = page.getByRole('button', { name: /^46.7 cm/ });
  await row.dragTo(row, { targetPosition: { x: 10, y: 30 }, steps: 8, force: true });
  // A swiped row leaves the screen by design, which `captureScreen` would report.
  await page.screenshot({ path: 'screenshots/progress/swiped-row.png' });
});

test('measurement detail with a still', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=standing');
  await pickClip(page);
  await submitMarks(page, 1000, 1120);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^30.7 cm, Record/ }).click();
  await page.getByRole('img', { name: 'Still from your video' }).waitFor();
  await captureScreen('progress/detail-with-still');
});
