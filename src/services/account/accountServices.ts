import type { AppleAuthenticationButtonProps } from 'expo-apple-authentication';
import type { ComponentType } from 'react';

import type { IdentityToken } from '@/firebase/platformSignIn';

import type { BillingService } from './billingService';

export interface IdentityTokenSource {
  /** Shows the provider's sign-in prompt. Returns null if the user cancels. */
  requestToken(): Promise<IdentityToken | null>;
}

export interface AppleSignIn extends IdentityTokenSource {
  Button: ComponentType<AppleAuthenticationButtonProps>;
}

export interface AccountServices {
  billing: BillingService;
  googleSignIn: IdentityTokenSource;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  legalUrls: { terms: string; privacy: string };
}
