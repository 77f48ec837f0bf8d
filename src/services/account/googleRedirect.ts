const REDIRECT_PATH = '/oauthredirect';

/** The scheme is the application id, which app.config.ts registers. */
export const GOOGLE_REDIRECT_URI = `app.leapmark:${REDIRECT_PATH}`;

export function isGoogleRedirect(url: string): boolean {
  return url.includes(REDIRECT_PATH);
}
