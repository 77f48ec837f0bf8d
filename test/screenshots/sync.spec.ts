import { serverTimestamp } from 'firebase/firestore/lite';

import { EMULATOR_PORTS } from '../../dev/emulatorSettings';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { test } from '../support/browserTest';
import {
  createMeasurementDeletion,
  createMeasurementSave,
  createOutboxEntries,
  createWorkoutLogSave,
  createWorkoutSave,
} from '../sync/operations';

const SEED = {
  measurements: [
    { metric: 'standing', value: 46.7, daysAgo: 4 },
    { metric: 'standing', value: 47.9, daysAgo: 2 },
    { metric: 'standing', value: 49.2 },
    { metric: 'sprint10', value: 1.82 },
  ],
};

function blockServer(page) {
  const serverPorts = [EMULATOR_PORTS.firestore, EMULATOR_PORTS.functions];
  return page.route(
    ({ port }) => serverPorts.includes(Number(port)),
    (route) => route.abort(),
  );
}

function waitUntilCacheIsStored(page) {
  return page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.endsWith('/checkpoint')).length === 3,
  );
}

async function reloadWithOutbox(page, { userId }, operations) {
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    createOutboxEntries(userId, operations),
  );
  await page.reload();
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('waiting to sync', async ({ page, openApp, captureScreen }) => {
  const athlete = await openApp(SEED);
  await waitUntilCacheIsStored(page);
  await blockServer(page);
  await reloadWithOutbox(page, athlete, [
    createMeasurementSave({ input: { metric: 'approach', frameEnd: 1166 } }),
    createWorkoutSave(athlete.userId, { name: 'Pre-season lower body power and landing control' }),
    createWorkoutLogSave(athlete.userId),
    createMeasurementDeletion(athlete.measurements[0].id),
  ]);
  await clickButton(page, 'Can’t connect · 4 waiting to sync');
  await captureScreen('sync/unreachable');

  await page.context().setOffline(true);
  await clickButton(page, 'Back');
  await captureScreen('sync/banner-offline');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
  await captureScreen('sync/sign-out-warning');
});

test('daily limit', async ({ page, openApp, captureScreen }) => {
  const athlete = await openApp(SEED);
  await waitUntilCacheIsStored(page);
  await reloadWithOutbox(page, athlete, [
    createMeasurementSave({ input: { frameEnd: 1154 } }),
    createMeasurementSave({ input: { metric: 'sprint10', frameEnd: 1450 } }),
  ]);
  await page.getByText('2 items need attention').waitFor();
  await captureScreen('sync/banner-attention');

  await clickButton(page, '2 items need attention');
  await captureScreen('sync/daily-limit');

  await clickButton(page, 'Replace');
  await captureScreen('sync/replace');

  await clickButton(page, 'Replace result');
  await clickButton(page, 'Discard');
  await clickButton(page, 'Discard for good');
  await page.getByText('Everything is synced').waitFor();
  await captureScreen('sync/synced');

  await page.context().setOffline(true);
  await captureScreen('sync/offline-empty');
});

test('other problems', async ({ page, openApp, captureScreen }) => {
  const athlete = await openApp(SEED, '/unsynced');
  await waitUntilCacheIsStored(page);
  await writeDocuments([
    [`users/${athlete.userId}/measurements/unknown`, { updatedAt: serverTimestamp() }],
  ]);
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/cache/')) throw new Error('Injected I/O error');
      setItem.call(this, key, value);
    };
  });
  await reloadWithOutbox(page, athlete, [
    createWorkoutSave(athlete.userId, { exercises: [] }),
    { type: 'unknownOperation' },
  ]);
  await page.getByText('Leg power').waitFor();
  await captureScreen('sync/other-problems');
});

test('unreachable server at the first start', async ({ page, openApp, captureScreen }) => {
  await blockServer(page);
  await openApp({});
  await page.getByText('Your profile hasn’t loaded').waitFor();
  await captureScreen('sync/first-start-unreachable');
});

test('unreadable storage', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('/cache/')) throw new Error('Injected I/O error');
      return getItem.call(this, key);
    };
  });
  await openApp({});
  await page.getByText('Your data couldn’t be opened').waitFor();
  await captureScreen('sync/storage-unreadable');
});
