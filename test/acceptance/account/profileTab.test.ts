import { screen } from '@testing-library/react-native';

import { confirmDeletion } from './confirmDeletion';
import { readDocument, writeDocuments } from '../../../dev/seed/adminFirestore';
import { createAthlete } from '../../../dev/seed/createAthlete';
import { dropNextResponse } from '../../support/dropNextResponse';
import { waitForPathname } from '../../support/measureFlow';
import { launchSyncedApp } from '../../support/offlineApp';
import { createTestServices, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function launchProfileTab(seed?) {
  const app = await launchSyncedApp(seed);
  await pressControl('tab', 'Profile');
  return app;
}

function failDeletionRequests(interceptor) {
  interceptor.handleRequest = ({ functionName }, sendRequest) =>
    functionName === 'requestDeletion' ? new Response('', { status: 504 }) : sendRequest();
}

it('shows the athlete’s profile', async () => {
  const { athlete } = await launchProfileTab({ profile: { position: 'libero' } });

  expect(await screen.findByText('Libero')).toBeVisible();
  expect(screen.getByText(athlete.email)).toBeVisible();
});

it('opens the profile editor', async () => {
  const app = await launchProfileTab();

  await pressButton('Edit profile');

  expect(app.getPathname()).toBe('/settings/profile');
});

it('opens the page on data and method', async () => {
  await launchProfileTab();

  await pressButton(/^Data and method/);

  expect(await screen.findByText('Video stays on your phone')).toBeVisible();
});

it('names the store of a subscription that was bought on the other platform', async () => {
  const athlete = await createAthlete({ isPro: true });
  const purchase = { billingProvider: 'app_store', id: '0', willRenew: true, verifiedAt: 0 };
  await writeDocuments([[`entitlements/${athlete.userId}`, { purchase }]]);
  renderApp(await createTestServices(athlete));

  await pressControl('tab', 'Profile');

  expect(await screen.findByText(/You subscribed through the App Store/)).toBeVisible();
});

describe('account deletion', () => {
  it('says that a subscription must be cancelled separately', async () => {
    await launchProfileTab();

    await pressButton(/^Delete account/);

    expect(screen.getByText(/Cancel it separately in the store/)).toBeVisible();
  });

  it('is disabled until its consequence is acknowledged', async () => {
    await launchProfileTab();

    await pressButton(/^Delete account/);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('completes on the server and returns to Welcome', async () => {
    const app = await launchProfileTab();

    await confirmDeletion();

    await waitForPathname(app, '/welcome');
    const request = await readDocument(`deletionRequests/${app.athlete.userId}`);
    expect(request.status).toBe('done');
  });

  it('removes the local rows and files of that user only', async () => {
    const app = await launchProfileTab({ measurements: [{ metric: 'standing', value: 40 }] });
    const { storage, mediaStore } = app.services;
    const { userId, measurements } = app.athlete;
    await mediaStore.saveStill(userId, measurements[0].id, 'file:///still.jpg');
    storage.rows.set('leapmark/other-user-id/outbox/item', '{}');

    await confirmDeletion();

    await waitForPathname(app, '/welcome');
    expect([...storage.rows.keys()]).toEqual(['leapmark/other-user-id/outbox/item']);
    expect(mediaStore.files).toEqual([]);
  });

  it('keeps the local rows when the server is unreachable', async () => {
    const app = await launchProfileTab();
    await app.setOnline(false);

    await confirmDeletion();

    expect(await screen.findByText(/The deletion couldn’t be confirmed/)).toBeVisible();
    expect(app.services.storage.rows.size).toBeGreaterThan(0);
  });

  it('keeps the local rows when the request fails before the server has recorded it', async () => {
    const app = await launchProfileTab();
    failDeletionRequests(app.interceptor);

    await confirmDeletion();

    expect(await screen.findByText(/The deletion couldn’t be confirmed/)).toBeVisible();
    expect(app.services.storage.rows.size).toBeGreaterThan(0);
  });

  it('completes when the response is lost', async () => {
    const app = await launchProfileTab();
    dropNextResponse(app.interceptor, 'requestDeletion');

    await confirmDeletion();

    await waitForPathname(app, '/welcome');
    expect(app.services.storage.rows.size).toBe(0);
  });

  it('completes when the request times out while the server is still deleting', async () => {
    const app = await launchProfileTab();
    failDeletionRequests(app.interceptor);
    await writeDocuments([[`deletionRequests/${app.athlete.userId}`, { status: 'pending' }]]);

    await confirmDeletion();

    await waitForPathname(app, '/welcome');
    expect(app.services.storage.rows.size).toBe(0);
  });
});
