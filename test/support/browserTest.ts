import { test as baseTest, expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { persistSignIn } from '../../dev/browser/previewSession';
import { createAthlete } from '../../dev/seed/createAthlete';

/** Failed requests, which tests provoke, and deprecation notices about third-party components. */
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|@firebase\/firestore|pointerEvents is deprecated|Reduced motion setting/;

export const test = baseTest.extend({
  /** Fails the test on an uncaught error or a console warning. */
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !IGNORED_CONSOLE_PATTERN.test(message.text())) messages.push(message.text());
    });
    // Without Metro's sockets, a file saved during a run does not reload the app.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(messages).toEqual([]);
  },

  /** Creates an athlete from `seed` and opens the preview signed in, at `path`. */
  openApp: async ({ page }, runTest) => {
    await runTest(async (seed, path = '/') => {
      const athlete = await createAthlete(seed);
      await persistSignIn(page, athlete);
      await page.goto(path);
      return athlete;
    });
  },

  captureScreen: async ({ page }, runTest) => {
    await runTest((name) => captureScreen(page, name));
  },
});

export { expect };
