import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { clickButton, fillField } from '../support/browserControls';
import { expect, test } from '../support/browserTest';
import { pickClip, submitMarks } from '../support/measureFlowInBrowser';

async function signUp(page) {
  await page.goto('/');
  await clickButton(page, 'Get started');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', randomUUID());
  await clickButton(page, 'Create account');
}

async function completeProfile(page) {
  await fillField(page, 'Day', '12');
  await fillField(page, 'Month', '4');
  await fillField(page, 'Year', '2002');
  await clickButton(page, 'Continue');
  await page.getByRole('combobox', { name: 'Sport' }).selectOption('Volleyball');
  await page.getByRole('combobox', { name: 'Position' }).selectOption('Setter');
  await page.getByRole('radio', { name: '3' }).click();
  await clickButton(page, 'Continue');
  await fillField(page, 'Standing reach', '240');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await clickButton(page, /^(Continue|Finish)/);
}

/** Decodes the JPEG at `path` in the browser. */
function readImageSize(page, path) {
  return page.evaluate(
    async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      return { width: image.width, height: image.height };
    },
    readFileSync(path, 'base64'),
  );
}

test('a new athlete measures a video, and the result survives a restart', async ({ page }) => {
  await signUp(page);
  await completeProfile(page);

  await clickButton(page, /^Measure/);
  await pickClip(page);
  await submitMarks(page, 1000, 1120);
  await clickButton(page, 'Save');
  const savedRow = page.getByRole('button', { name: /^30.7 cm/ });
  await expect(savedRow).toBeVisible();
  await page.reload();

  await expect(savedRow).toBeVisible();
});

test('the stand-in camera yields the sample clip of the metric', async ({ page, openApp }) => {
  await openApp({}, '/measure/capture?metric=sprint10');

  await clickButton(page, 'Record a video');
  await clickButton(page, 'Start recording');
  await clickButton(page, 'Stop recording');
  await submitMarks(page, 120, 552);

  await expect(page.getByLabel('Result: 1.80 s')).toBeVisible();
});

test('a shared card is a 1080 × 1920 image', async ({ page, openApp }, testInfo) => {
  await openApp({}, '/measure/capture');
  await pickClip(page);
  await submitMarks(page, 1000, 1120);
  await clickButton(page, 'Make card');
  await page.getByTestId('card-still').waitFor();

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);
  const cardPath = testInfo.outputPath('card.jpg');
  await download.saveAs(cardPath);

  expect(await readImageSize(page, cardPath)).toEqual({ width: 1080, height: 1920 });
});

test('a restart on Result leads Home', async ({ page, openApp }) => {
  await openApp({}, '/measure/result');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
