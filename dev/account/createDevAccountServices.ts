import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { IdentityToken } from '@/firebase/platformSignIn';
import type { AccountServices, IdentityTokenSource } from '@/services/account/accountServices';

import { FakeBilling } from '../fakeBilling';
import { FakeAppleButton } from './FakeAppleButton';
import { createFakeTokenSource } from './fakeSignIn';
import { promptForOption } from './promptForOption';

function createPromptedBilling(): FakeBilling {
  const billing = new FakeBilling();
  billing.chooseOutcome = () =>
    promptForOption('Fake store purchase', ['grant', 'deny', 'delay', 'defer']);
  billing.chooseChanges = async () => {
    const option = await promptForOption('Fake subscription', ['stop renewal', 'expire', 'refund']);
    return {
      'stop renewal': { willRenew: false },
      expire: { willRenew: false, expiresAt: Date.now() },
      refund: { willRenew: false, isRevoked: true },
      cancel: {},
    }[option];
  };
  return billing;
}

function createPromptedTokenSource(
  providerId: IdentityToken['providerId'],
  email: string,
): IdentityTokenSource {
  return createFakeTokenSource(
    providerId,
    email,
    async () => (await promptForOption(`Fake sign-in as ${email}`, ['continue'])) === 'continue',
  );
}

export function createDevAccountServices(): AccountServices {
  const billing = createPromptedBilling();
  // For the JavaScript console and the browser tests, as in `fakeBilling.isAvailable = false`.
  Object.assign(globalThis, { fakeBilling: billing });

  const appleSignIn = {
    ...createPromptedTokenSource('apple.com', 'apple@example.com'),
    Button: Platform.OS === 'ios' ? AppleAuthenticationButton : FakeAppleButton,
  };
  return {
    billing,
    googleSignIn: createPromptedTokenSource('google.com', 'google@example.com'),
    appleSignIn: Platform.OS === 'android' ? null : appleSignIn,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  };
}
