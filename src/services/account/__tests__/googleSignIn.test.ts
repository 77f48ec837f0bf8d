import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '../../../../app/+native-intent';
import { GOOGLE_REDIRECT_URI } from '../googleRedirect';
import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn().mockResolvedValue({ idToken: 'id-token' }),
}));
jest.mock('expo-crypto', () => require('../../../../test/support/nodeExpoCrypto'));

const { requestToken } = createGoogleSignIn('client-id');

/** Makes the browser return to the app with `params` and the request's own `state`. */
function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

it('exchanges the authorization code for an ID token', async () => {
  mockRedirect({ code: 'auth-code' });

  expect(await requestToken()).toEqual({ providerId: 'google.com', idToken: 'id-token' });
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client-id',
    redirectUri: GOOGLE_REDIRECT_URI,
    code: 'auth-code',
    extraParams: { code_verifier: expect.stringMatching(/^\w{43,128}$/) },
  });
});

it('returns null when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  expect(await requestToken()).toBeNull();
});

it('returns null when consent is declined', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await requestToken()).toBeNull();
});

it('rejects a redirect that belongs to another request', async () => {
  mockRedirect({ code: 'auth-code', state: 'other-state' });

  await expect(requestToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});

it.each([
  [`${GOOGLE_REDIRECT_URI}?code=auth-code`, null],
  ['leapmark://progress', 'leapmark://progress'],
])('routes the deep link %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
