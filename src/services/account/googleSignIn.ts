import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { awaitResponse } from '@/firebase/request';

import type { IdentityTokenSource } from './accountServices';
import { GOOGLE_REDIRECT_URI } from './googleRedirect';

/** Uses the authorization code flow with PKCE, as Google requires of an installed app. */
export function createGoogleSignIn(clientId: string): IdentityTokenSource {
  const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
  return {
    async requestToken() {
      const request = new AuthRequest({
        ...client,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
      if (result.type !== 'success') return null;

      const { code } = result.params;
      const { codeVerifier } = request;
      if (!code || !codeVerifier) throw new Error('Google sign-in has no code or codeVerifier');
      const { idToken } = await awaitResponse(
        exchangeCodeAsync(
          { ...client, code, extraParams: { code_verifier: codeVerifier } },
          discovery,
        ),
      );
      if (!idToken) throw new Error('The Google token response has no idToken');
      return { providerId: 'google.com', idToken };
    },
  };
}
