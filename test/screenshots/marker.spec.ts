import { readFileSync } from 'node:fs';

import { expect, test } from '../support/browserTest';
import { goToFrame, markFrames } from '../support/markFramesInBrowser';
import { pickClip } from '../support/measureFlowInBrowser';
import { JUMP_CLIP_PATH, SPRINT_CLIP_PATH } from '../support/sampleClips';
import { getFixturePath } from '../support/videoFixtures';

/** Returns the jump clip as an untagged file that plays at 30 fps. */
function createSlowMotionExport() {
  const buffer = readFileSync(JUMP_CLIP_PATH);
  for (const boxType of ['mvhd', 'mdhd']) {
    const timescaleOffset = buffer.indexOf(boxType) + 16;
    buffer.writeUInt32BE(buffer.readUInt32BE(timescaleOffset) / 8, timescaleOffset);
  }
  return { name: 'slow_motion.mp4', mimeType: 'video/mp4', buffer };
}

test('marking a jump', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=standing');
  await pickClip(page);
  await goToFrame(page, 0);
  await captureScreen('marker/unmarked');

  await markFrames(page, 1120, 1000);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen('marker/zoomed-invalid-marks');

  await page.getByRole('button', { name: 'Reset zoom' }).click();
  await markFrames(page, 1000, 1120);
  await captureScreen('marker/marked');

  await page.getByRole('button', { name: /^Frame rate/ }).click();
  await captureScreen('marker/real-time-rate-dialog');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.locator('video').dispatchEvent('error');
  await captureScreen('marker/interrupted');
});

test('marking a sprint in a landscape video', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=sprint10');
  await pickClip(page, SPRINT_CLIP_PATH);
  await markFrames(page, 120, 552);
  await captureScreen('marker/sprint');
});

test('a video with an unknown capture rate', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=approach');
  await pickClip(page, createSlowMotionExport());
  await goToFrame(page, 0);
  await captureScreen('marker/speed-question');

  await page.getByRole('button', { name: 'Normal speed' }).click();
  await markFrames(page, 1000, 1120);
  await captureScreen('marker/low-frame-rate');

  await page.getByRole('button', { name: /^Frame rate/ }).click();
  await page.getByRole('radio', { name: '240' }).click();
  await captureScreen('marker/frame-rate-dialog');

  await page.getByRole('button', { name: 'Use this rate' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await captureScreen('marker/slow-motion-confirmation');
});

test('an unsupported codec', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/measure/capture?metric=standing');
  await pickClip(page, getFixturePath('unsupported_codec.mp4'));
  await expect(page.getByText('This video can’t be played')).toBeVisible();
  await captureScreen('marker/unsupported-codec');
});
