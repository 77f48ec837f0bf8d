import { createFreeAthleteSeed, createProAthleteSeed } from '../../dev/seed/testAthletes';
import { test } from '../support/browserTest';

test('Pro athlete', async ({ page, openApp, captureScreen }) => {
  await openApp(createProAthleteSeed());
  await page.getByText('Standing jump 54 cm').waitFor();
  await captureScreen('home/pro');
});

test('free athlete', async ({ page, openApp, captureScreen }) => {
  await openApp(createFreeAthleteSeed());
  await page.getByText('Max reach 305 cm').waitFor();
  await captureScreen('home/free');
});

test('new athlete', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByText('Set a goal').waitFor();
  await captureScreen('home/empty');
});

test('loading', async ({ page, openApp, captureScreen }) => {
  await page.route(/:runQuery/, () => {});
  await openApp();
  await page.getByLabel('Loading your results').waitFor();
  await captureScreen('home/loading');
});
