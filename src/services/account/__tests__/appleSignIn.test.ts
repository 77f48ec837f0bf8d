import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from '../appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => require('../../../../test/support/nodeExpoCrypto'));

it('gives Apple the hash of the nonce that it returns for Firebase', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'id-token' });

  const { rawNonce } = await appleSignIn.requestToken();

  const expectedNonce = createHash('sha256').update(rawNonce).digest('hex');
  expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedNonce);
});

it('returns null when the prompt is cancelled', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await appleSignIn.requestToken()).toBeNull();
});

it('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_FAILED' }));

  await expect(appleSignIn.requestToken()).rejects.toMatchObject({ code: 'ERR_REQUEST_FAILED' });
});
