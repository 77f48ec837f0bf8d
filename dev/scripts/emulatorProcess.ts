import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { context as createBuildContext } from 'esbuild';

import {
  ADMIN_SDK_VARIABLES,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../emulatorSettings';

const LOG_PATH = 'emulators.log';

export const EMULATOR_ENVIRONMENT = {
  ...process.env,
  ...ADMIN_SDK_VARIABLES,
  EXPO_NO_TELEMETRY: '1',
};

export function areEmulatorsRunning(): Promise<boolean> {
  return fetch(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.hub}/emulators`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Builds the dev functions, rebuilds them on change, and starts the emulators. Returns the function that stops both. */
export async function startEmulators(configPath: string): Promise<() => Promise<void>> {
  console.error(`Starting the Firebase emulators (log: ${LOG_PATH})`);
  const buildContext = await createBuildContext({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await buildContext.rebuild();
  await buildContext.watch();

  // Detached, so that Ctrl-C does not reach it: a second SIGINT makes the CLI skip its cleanup.
  const cliProcess = spawn(
    'firebase',
    ['emulators:start', '--config', configPath, '--project', PROJECT_ID],
    {
      env: EMULATOR_ENVIRONMENT,
      detached: true,
    },
  );
  const logStream = createWriteStream(LOG_PATH);
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });
  const closeEvent = once(cliProcess, 'close');

  await new Promise<void>((resolve, reject) => {
    createInterface(cliProcess.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
    });
    closeEvent.then(
      ([exitCode]) =>
        reject(new Error(`firebase exited with code ${exitCode}:\n${readFileSync(LOG_PATH)}`)),
      reject,
    );
  });

  return async () => {
    cliProcess.kill('SIGINT');
    await Promise.all([closeEvent, buildContext.dispose()]);
  };
}
