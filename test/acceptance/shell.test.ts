import { screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../dev/seed/authAccounts';
import { createAthlete } from '../../dev/seed/createAthlete';
import {
  createTestServices,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

it('leads a signed-out user from a protected route to Welcome', async () => {
  const app = renderApp(await createTestServices(), '/progress');

  await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
});

it('leads a user without a profile to profile setup', async () => {
  const app = renderApp(await createTestServices(await createAccount()));

  await waitFor(() => expect(app.getPathname()).toBe('/profile-setup'));
});

it('leads an unknown route to Home', async () => {
  renderApp(await createTestServices(await createAthlete()), '/unknown/route');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('leads an unknown route to Welcome when signed out', async () => {
  const app = renderApp(await createTestServices(), '/unknown/route');

  await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
});

it('does not mount the tabs twice when a link to an unknown route arrives', async () => {
  const app = await launchApp();

  await navigateTo('/unknown/route');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(
    await screen.findAllByRole('tab', { name: 'Home', includeHiddenElements: true }),
  ).toHaveLength(1);
});

it.each([
  ['Progress', '/progress'],
  ['Workouts', '/workouts'],
  ['Profile', '/profile'],
])('opens the %s tab', async (tabName, expectedPathname) => {
  const app = await launchApp();

  await pressControl('tab', tabName);

  expect(app.getPathname()).toBe(expectedPathname);
});

it('recovers from an unexpected render error through the recovery screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices(await createAthlete());
  const subscribeToAuth = jest
    .spyOn(services.firebase.auth, 'onAuthStateChanged')
    .mockImplementation(() => {
      throw new Error('Injected failure');
    });
  renderApp(services);
  await screen.findByText('Something went wrong');

  subscribeToAuth.mockRestore();
  await pressButton('Restart');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  consoleError.mockRestore();
});
