import { isGoogleRedirect } from '@/services/account/googleRedirect';

/** Android also delivers Google's sign-in redirect as a deep link, which must not navigate. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isGoogleRedirect(path) ? null : path;
}
