import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/browser/chromiumOptions';

const PREVIEW_PORT = 8090;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'browser', testDir: 'test/browser', workers: 1 },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `expo start dev --port ${PREVIEW_PORT} --localhost`,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
