// Exports the production bundles for both phones, and fails if one holds dev tooling or is too large.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PORTS, PROJECT_ID } from '../emulatorSettings';
import { TEST_PASSWORD } from '../seed/authAccounts';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 8_000_000;
const DEV_MODULE_PATTERN = /^\/(dev|test|bench)\//;
const FORBIDDEN_STRINGS = [
  TEST_PASSWORD,
  PROJECT_ID,
  ...Object.values(EMULATOR_PORTS).map((port) => `:${port}`),
];

function findBundleViolations(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no Hermes bytecode file`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const bytecode = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // DEV_MODULE_PATTERN would match nothing if the source map used another path format.
  if (!sources.includes('/index.ts')) throw new Error(`${bundlePath}.map does not list /index.ts`);
  console.log(`${platform}: ${bytecode.length} bytes of bytecode, ${sources.length} modules`);

  return [
    ...sources
      .filter((source) => DEV_MODULE_PATTERN.test(source))
      .map((source) => `includes the module ${source}`),
    ...FORBIDDEN_STRINGS.filter((text) => bytecode.includes(text)).map(
      (text) => `includes the string "${text}"`,
    ),
    ...(bytecode.length > MAX_BYTECODE_BYTES ? [`exceeds ${MAX_BYTECODE_BYTES} bytes`] : []),
  ].map((violation) => `The ${platform} bundle ${violation}`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const violations = PLATFORMS.flatMap(findBundleViolations);
if (violations.length > 0) throw new Error(violations.join('\n'));
