import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeTokenSource } from '../../../dev/account/fakeSignIn';
import { createAthlete } from '../../../dev/seed/createAthlete';
import { waitForPathname } from '../../support/measureFlow';
import { createTestServices, pressButton, renderApp } from '../../support/renderApp';

const GOOGLE = ['Google', 'google.com'];
const PROVIDERS = Platform.OS === 'ios' ? [['Apple', 'apple.com'], GOOGLE] : [GOOGLE];

async function launchSignIn(serviceOverrides?) {
  return renderApp(await createTestServices(undefined, serviceOverrides), '/sign-in');
}

it('offers the platform’s providers only', async () => {
  await launchSignIn();

  const buttons = await screen.findAllByRole('button', { name: /^Continue with/ });

  expect(buttons).toHaveLength(PROVIDERS.length);
});

it.each(PROVIDERS)('leads a new %s user to profile setup', async (name, providerId) => {
  const app = await launchSignIn();

  await pressButton(`Continue with ${name}`);

  await waitForPathname(app, '/profile-setup');
  expect(app.services.firebase.auth.currentUser.providerData).toMatchObject([{ providerId }]);
});

it('leads a returning athlete to Home', async () => {
  const { email } = await createAthlete();
  await launchSignIn({ googleSignIn: createFakeTokenSource('google.com', email) });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows no error when the prompt is cancelled', async () => {
  await launchSignIn({ googleSignIn: { requestToken: async () => null } });

  await pressButton('Continue with Google');

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an error when the server refuses the token', async () => {
  const token = { providerId: 'google.com', idToken: 'invalid' };
  await launchSignIn({ googleSignIn: { requestToken: async () => token } });

  await pressButton('Continue with Google');

  expect(await screen.findByText(/That sign-in wasn’t accepted/)).toBeVisible();
});
