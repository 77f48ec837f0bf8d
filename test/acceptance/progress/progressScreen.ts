import { screen, waitFor } from '@testing-library/react-native';

import { launchSyncedApp } from '../../support/offlineApp';
import { pressControl } from '../../support/renderApp';

export async function openProgressTab() {
  await pressControl('tab', 'Progress');
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading your progress')).not.toBeOnTheScreen(),
  );
}

export async function launchProgress(seed?) {
  const app = await launchSyncedApp(seed);
  await openProgressTab();
  return app;
}

/** Returns the list row whose label starts with `labelPrefix`, or null. */
export function queryRow(labelPrefix) {
  return screen.queryByRole('button', { name: new RegExp(`^${labelPrefix},`) });
}
