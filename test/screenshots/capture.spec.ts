import { clickButton } from '../support/browserControls';
import { test } from '../support/browserTest';
import { pickClip } from '../support/measureFlowInBrowser';

test('capture, each metric', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  for (const metricName of ['Standing', 'Approach', 'Reach', 'Sprint']) {
    await page.getByRole('radio', { name: metricName }).click();
    await captureScreen(`capture/${metricName.toLowerCase()}`);
  }
});

test('capture, bad file', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  await pickClip(page, 'package.json');
  await page.getByRole('alert').waitFor();
  await captureScreen('capture/bad-file');
});

test('capture, standing reach missing', async ({ page, openApp, captureScreen }) => {
  const profile = { sport: 'basketball', position: 'center', standingReachCm: null };
  await openApp({ profile }, '/measure/capture?metric=reach');
  await clickButton(page, 'Not now');
  await captureScreen('capture/reach-missing');
});

test('capture, daily limit', async ({ page, openApp, captureScreen }) => {
  await openApp({ measurements: [{ metric: 'standing', value: 48 }] });
  await page.getByText('Measured today').waitFor();
  await clickButton(page, 'Measure');
  await page.getByRole('radio', { name: 'Standing' }).click();
  await page.getByRole('heading', { name: 'Leapmark Pro' }).waitFor();
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'Measure again with Pro' }).waitFor();
  await captureScreen('capture/daily-limit');
});

test('camera', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  await clickButton(page, 'Record a video');
  await page.getByText('240 fps').waitFor();
  await captureScreen('capture/camera');
  await clickButton(page, 'Start recording');
  await captureScreen('capture/recording');
});

test('camera below 60 fps', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=approach');
  await page.evaluate(() => localStorage.setItem('stand-in/cameraFps', '30'));
  await clickButton(page, 'Record a video');
  await page.getByText('30 fps').waitFor();
  await captureScreen('capture/camera-low-rate');
});

test('permissions denied', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  await page.evaluate(() => localStorage.setItem('stand-in/permissions', 'denied'));
  await clickButton(page, 'Record a video');
  await captureScreen('capture/camera-denied');
  await clickButton(page, 'Pick from gallery');
  await captureScreen('capture/gallery-denied');
});

test('slow copy', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture');
  await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Pick from gallery')]);
  await captureScreen('capture/copying');
});
