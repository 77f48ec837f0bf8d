import type { IdentityToken } from '@/firebase/platformSignIn';
import type { IdentityTokenSource } from '@/services/account/accountServices';

/** The Auth emulator accepts unsigned JSON claims as a provider's ID token. */
export function createFakeTokenSource(
  providerId: IdentityToken['providerId'],
  email: string,
  confirmSignIn: () => Promise<boolean> = async () => true,
): IdentityTokenSource {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  return { requestToken: async () => ((await confirmSignIn()) ? { providerId, idToken } : null) };
}
