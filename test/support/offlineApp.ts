import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './renderApp';
import { createOutboxEntries } from '../sync/operations';

/** Waits until the first download is stored, so that the app can restart offline. */
export async function launchSyncedApp(seed?) {
  const app = await launchApp(seed);
  await waitUntilCacheIsStored(app.services.storage);
  return app;
}

export function waitUntilCacheIsStored({ rows }) {
  return waitFor(() =>
    expect([...rows.keys()].filter((key) => key.endsWith('/checkpoint'))).toHaveLength(3),
  );
}

/** Opens the app offline on Home, with the operations from `createOperations(userId)` unsent. */
export async function launchOfflineApp(seed, createOperations?) {
  const app = await launchSyncedApp(seed);
  const { userId } = app.athlete;
  await app.setOnline(false);
  await app.services.storage.multiSet(
    createOutboxEntries(userId, createOperations?.(userId) ?? []),
  );
  app.restart();
  await screen.findByRole('tab', { name: 'Home' });
  return app;
}
