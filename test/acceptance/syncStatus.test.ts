import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { AppState } from 'react-native';

import { callFunction } from '@/firebase/callFunction';

import { readCollection, readDocument } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';
import { createTestClient } from '../support/firebaseClients';
import { launchOfflineApp, launchSyncedApp } from '../support/offlineApp';
import { navigateTo, pressButton, pressControl } from '../support/renderApp';
import { createMeasurementSave, createWorkoutSave } from '../sync/operations';

const MEASURED_TODAY = { measurements: [{ metric: 'standing', value: 28 }] };
const BANNER_PATTERN = /Offline|waiting to sync|attention/;

async function readSavedValuesCm({ athlete }) {
  const measurements = await readCollection(`users/${athlete.userId}/measurements`);
  return measurements
    .filter(({ deleted }) => !deleted)
    .map(({ valueCm }) => valueCm)
    .sort();
}

describe('the banner', () => {
  it('shows the offline state and the count waiting, and lists those items', async () => {
    await launchOfflineApp({}, (userId) => [createMeasurementSave(), createWorkoutSave(userId)]);

    await pressButton('Offline · 2 waiting to sync');

    expect(await screen.findByText('Leg power')).toBeVisible();
    expect(screen.getByText('0.500 s')).toBeVisible();
  });

  it('is hidden while an item is being sent online', async () => {
    const app = await launchOfflineApp({}, () => [createMeasurementSave()]);
    let releaseResponse;
    app.interceptor.handleRequest = async ({ functionName }, sendRequest) => {
      if (functionName) await new Promise((resolve) => (releaseResponse = resolve));
      return sendRequest();
    };

    await app.setOnline(true);
    await waitFor(() => expect(releaseResponse).toBeDefined());

    expect(screen.queryByRole('button', { name: BANNER_PATTERN })).toBeNull();
    releaseResponse();
    await waitFor(async () => expect(await readSavedValuesCm(app)).toEqual([30.7]));
  });

  it('says when the phone is online but the server is unreachable', async () => {
    const app = await launchOfflineApp({}, () => [createMeasurementSave()]);
    app.interceptor.handleRequest = () => Response.json({}, { status: 503 });

    await app.setOnline(true);

    expect(
      await screen.findByRole('button', { name: 'Can’t connect · 1 waiting to sync' }),
    ).toBeVisible();
  });
});

describe('a pending measurement that the daily limit rejects', () => {
  async function rejectMeasurement() {
    const app = await launchOfflineApp(MEASURED_TODAY, () => [createMeasurementSave()]);
    await app.setOnline(true);
    await screen.findByRole('button', { name: '1 item needs attention' });
    return app;
  }

  it('does not open the paywall', async () => {
    const app = await rejectMeasurement();

    expect(app.getPathname()).toBe('/');
  });

  it.each([
    ['Replace', 'Replace result', [30.7]],
    ['Discard', 'Discard for good', [28]],
    ['Upgrade to keep both', /^Buy/, [28, 30.7]],
  ])('is settled by %s', async (choice, confirmation, expectedValuesCm) => {
    const app = await rejectMeasurement();

    await pressButton('1 item needs attention');
    await pressButton(choice);
    await pressButton(confirmation);

    await screen.findByText('Everything is synced', { includeHiddenElements: true });
    expect(await readSavedValuesCm(app)).toEqual(expectedValuesCm);
  });
});

it('gives the cause of another rejection, and delivers the item once the cause is gone', async () => {
  const app = await launchOfflineApp({}, (userId) => [createWorkoutSave(userId)]);
  app.interceptor.handleRequest = ({ url }, sendRequest) =>
    url.includes(':commit') ? Response.json({}, { status: 403 }) : sendRequest();
  await navigateTo('/unsynced');
  await app.setOnline(true);
  await screen.findByText('This change wasn’t accepted.');

  app.interceptor.handleRequest = (request, sendRequest) => sendRequest();
  await pressButton('Try again');

  await screen.findByText('Everything is synced');
  expect(await readCollection(`users/${app.athlete.userId}/workouts`)).toHaveLength(1);
});

it('reports a corrupt outbox row until the user discards it', async () => {
  const app = await launchOfflineApp({}, () => [{ type: 'unknownOperation' }]);
  await pressButton('Offline · 1 item needs attention');
  await screen.findByText('1 unsynced change can’t be read');

  await pressButton('Discard');
  await pressButton('Discard for good');

  await screen.findByText('Nothing is waiting to sync');
  expect([...app.services.storage.rows.keys()].join()).not.toContain('/outbox/');
});

describe('sign-out with unsynced items', () => {
  async function signOutOffline() {
    const app = await launchOfflineApp({}, () => [createMeasurementSave()]);
    await pressControl('tab', 'Profile');
    await pressButton('Sign out');
    await screen.findByText('1 change hasn’t synced');
    await pressButton('Sign out anyway');
    await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
    await app.setOnline(true);
    return app;
  }

  async function signIn(app, { email, password }) {
    await signInWithEmailAndPassword(app.services.firebase.auth, email, password);
    await screen.findByRole('tab', { name: 'Home' });
  }

  it('warns, and delivers them when that user returns', async () => {
    const app = await signOutOffline();

    await signIn(app, app.athlete);

    await waitFor(async () => expect(await readSavedValuesCm(app)).toEqual([30.7]));
  });

  it('does not show or send them as the next user', async () => {
    const app = await signOutOffline();

    await signIn(app, await createAthlete());
    await navigateTo('/unsynced');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(app.interceptor.requests.filter(({ functionName }) => functionName)).toEqual([]);
  });
});

it('leads to Welcome, with no row left, when another phone has deleted the account', async () => {
  const app = await launchOfflineApp(MEASURED_TODAY, (userId) => [createWorkoutSave(userId)]);
  await pressControl('tab', 'Profile');
  // The other phone shares this process's `fetch`, which follows this phone's network state.
  app.services.network.isOnline = true;
  await callFunction(await createTestClient(app.athlete), 'requestDeletion', {});

  await app.setOnline(true);

  await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
  expect([...app.services.storage.rows.keys()]).toEqual([]);
});

it('leads to profile setup when only the profile has gone from the server', async () => {
  const app = await launchOfflineApp({});
  await pressControl('tab', 'Profile');
  app.interceptor.handleRequest = ({ body }, sendRequest) => {
    const [documentName] = JSON.parse(body).documents ?? [];
    return documentName?.includes('/users/')
      ? Response.json([{ missing: documentName, readTime: new Date() }])
      : sendRequest();
  };

  await app.setOnline(true);

  await waitFor(() => expect(app.getPathname()).toBe('/profile-setup'));
});

it('writes a changed time zone to the profile on foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const app = await launchSyncedApp();
  app.services.clock.timeZone = 'Pacific/Chatham';

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  await waitFor(async () =>
    expect(await readDocument(`users/${app.athlete.userId}`)).toMatchObject({
      timeZone: 'Pacific/Chatham',
    }),
  );
});
