import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { FakeAppleButton } from '../../dev/account/FakeAppleButton';
import { createFakeTokenSource } from '../../dev/account/fakeSignIn';
import { FakeBilling } from '../../dev/fakeBilling';

function createTokenSource(providerId) {
  return createFakeTokenSource(providerId, `${randomUUID()}@example.com`);
}

export function createTestAccountServices() {
  return {
    billing: new FakeBilling(),
    googleSignIn: createTokenSource('google.com'),
    appleSignIn:
      Platform.OS === 'ios' ? { ...createTokenSource('apple.com'), Button: FakeAppleButton } : null,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  };
}
