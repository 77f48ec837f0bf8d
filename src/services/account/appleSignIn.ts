import {
  AppleAuthenticationButton,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { AppleSignIn } from './accountServices';

const cancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

export const appleSignIn: AppleSignIn = {
  Button: AppleAuthenticationButton,

  async requestToken() {
    const rawNonce = randomUUID();
    try {
      const { identityToken } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken');
      return { providerId: 'apple.com', idToken: identityToken, rawNonce };
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) return null;
      throw error;
    }
  },
};
