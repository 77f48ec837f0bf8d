import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { callFunction } from '@/firebase/callFunction';

import { confirmDeletion } from './account/confirmDeletion';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { createAccount } from '../../dev/seed/authAccounts';
import { createAthlete } from '../../dev/seed/createAthlete';
import { createTestClient } from '../support/firebaseClients';
import { launchOfflineApp, waitUntilCacheIsStored } from '../support/offlineApp';
import { createTestServices, pressButton, pressControl, renderApp } from '../support/renderApp';

const PRO_HISTORY = {
  isPro: true,
  measurements: [
    { metric: 'standing', value: 41.5, daysAgo: 20 },
    { metric: 'standing', value: 44.5, daysAgo: 1 },
  ],
};

describe('a cold start with no network', () => {
  it('opens Home with the user’s data', async () => {
    await launchOfflineApp(PRO_HISTORY);

    expect(await screen.findByRole('button', { name: /^Standing jump, 44\.5/ })).toBeVisible();
  });

  it('opens Progress with the history that the user’s plan includes', async () => {
    await launchOfflineApp(PRO_HISTORY);

    await pressControl('tab', 'Progress');

    expect(await screen.findByRole('button', { name: /^41\.5 cm/ })).toBeVisible();
  });

  it('does not open profile setup from a stored "no profile"', async () => {
    const app = renderApp(await createTestServices(await createAccount()));
    await waitUntilCacheIsStored(app.services.storage);
    await app.setOnline(false);

    app.restart();

    expect(await screen.findByText('Your profile hasn’t loaded')).toBeVisible();
  });
});

describe('a first start with no network', () => {
  async function launchWithoutCache() {
    const services = await createTestServices(await createAthlete());
    services.network.setOnline(false);
    const app = renderApp(services);
    await screen.findByText('Your profile hasn’t loaded');
    return app;
  }

  it('opens Home by itself when the network returns', async () => {
    const app = await launchWithoutCache();

    await app.setOnline(true);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('lets the user sign out', async () => {
    const app = await launchWithoutCache();

    await pressButton('Sign out');

    await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
  });
});

it('explains a failed storage read at start, and opens Home on a second try', async () => {
  const services = await createTestServices(await createAthlete());
  const multiGet = jest
    .spyOn(services.storage, 'multiGet')
    .mockRejectedValue(new Error('Injected I/O error'));
  renderApp(services);
  await screen.findByText('Your data couldn’t be opened');

  multiGet.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('a start in which Auth restores the persisted sign-in', () => {
  let app;
  let athlete;

  /** Persistence is keyed by the Firebase app's name, so the new client finds the old one's user. */
  async function restartWithNewClient() {
    const firebaseApp = app.services.firebase.auth.app;
    const appName = firebaseApp.name;
    await deleteApp(firebaseApp);
    app.services.firebase = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, appName);
    app.restart();
  }

  beforeEach(async () => {
    athlete = await createAthlete(PRO_HISTORY);
    const firebase = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
    await signInWithEmailAndPassword(firebase.auth, athlete.email, athlete.password);
    app = renderApp(await createTestServices(undefined, { firebase }));
    await waitUntilCacheIsStored(app.services.storage);
  });

  afterEach(() => deleteApp(app.services.firebase.auth.app));

  it('opens Home on a connection that carries no data', async () => {
    let restoreConnection;
    const connection = new Promise((resolve) => (restoreConnection = resolve));
    app.interceptor.handleRequest = (request, sendRequest) => connection.then(sendRequest);

    await restartWithNewClient();

    expect(await screen.findByRole('button', { name: /^Standing jump, 44\.5/ })).toBeVisible();
    expect(app.services.firebase.auth.currentUser).toBeNull();
    screen.unmount();
    restoreConnection();
    await app.services.firebase.auth.authStateReady();
  });

  it('opens Welcome and removes the cached data of an account deleted in the meantime', async () => {
    await callFunction(await createTestClient(athlete), 'requestDeletion', {});

    await restartWithNewClient();

    await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
    await waitFor(() => expect([...app.services.storage.rows.keys()]).toEqual([]));
  });

  describe('with an unsent item and a still of an account that no longer exists', () => {
    let outboxKey;

    beforeEach(async () => {
      const { userId, measurements } = athlete;
      outboxKey = `leapmark/${userId}/outbox/item`;
      app.services.storage.rows.set(outboxKey, '{}');
      await app.services.mediaStore.saveStill(userId, measurements[0].id, 'file:///still.jpg');
      await callFunction(await createTestClient(athlete), 'requestDeletion', {});
    });

    it('removes both after a deletion attempt that got no response', async () => {
      const { handleRequest } = app.interceptor;
      app.interceptor.handleRequest = () => Promise.reject(new TypeError('Network request failed'));
      await pressControl('tab', 'Profile');
      await confirmDeletion();
      await screen.findByText(/The deletion couldn’t be confirmed/);
      app.interceptor.handleRequest = handleRequest;

      await restartWithNewClient();

      await waitFor(() => expect([...app.services.storage.rows.keys()]).toEqual([]));
      expect(app.services.mediaStore.files).toEqual([]);
    });

    it('keeps both otherwise, because Auth signs out after a password change too', async () => {
      await restartWithNewClient();

      await waitFor(() => expect([...app.services.storage.rows.keys()]).toEqual([outboxKey]));
      expect(app.services.mediaStore.files).toHaveLength(1);
    });
  });
});
