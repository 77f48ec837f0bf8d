import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium: `CHROMIUM_PATH`, or `chromium` on PATH. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
