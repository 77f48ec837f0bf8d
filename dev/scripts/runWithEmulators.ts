// Usage: runWithEmulators.ts FIREBASE_CONFIG COMMAND [ARGUMENT...]
// Emulators that are already running are reused, so tests can run beside `npm run dev`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { areEmulatorsRunning, EMULATOR_ENVIRONMENT, startEmulators } from './emulatorProcess';

const interruption = new AbortController();

/** Returns the command's exit code. */
async function runCommand(
  command: string,
  commandArguments: string[],
  stdout: 'inherit' | 'ignore',
): Promise<number> {
  if (interruption.signal.aborted) return 1;
  const child = spawn(command, commandArguments, {
    env: EMULATOR_ENVIRONMENT,
    stdio: ['inherit', stdout, 'inherit'],
  });
  interruption.signal.addEventListener('abort', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function runWithEmulators(): Promise<void> {
  const [configPath, command, ...commandArguments] = process.argv.slice(2);
  if (!configPath || !command)
    throw new Error('Expected the arguments FIREBASE_CONFIG and COMMAND');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => interruption.abort());

  if (await areEmulatorsRunning()) {
    process.exitCode = await runCommand(command, commandArguments, 'inherit');
    return;
  }
  const stopEmulators = await startEmulators(configPath);
  try {
    const loadExitCode = await runCommand('npm', ['run', '-s', 'load:templates'], 'ignore');
    process.exitCode = loadExitCode || (await runCommand(command, commandArguments, 'inherit'));
  } finally {
    await stopEmulators();
  }
}

void runWithEmulators();
