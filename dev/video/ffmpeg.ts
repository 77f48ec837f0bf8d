import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Leaves version strings out of the output, so that regenerating a clip changes no byte. */
const REPRODUCIBLE_OPTIONS = ['-fflags', '+bitexact', '-flags', '+bitexact'];

/** Splits command-line options that contain no path. */
export function splitOptions(options: string): string[] {
  return options.trim().split(/\s+/);
}

export function runFfmpeg(options: string[], outputPath: string): void {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...options, ...REPRODUCIBLE_OPTIONS, outputPath], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns ffprobe's presentation time of each decoded frame, or of each stored packet. */
export function probeTimestampsS(videoPath: string, section: 'frame' | 'packet'): number[] {
  const options = `-v error -select_streams v:0 -show_entries ${section}=pts_time -of csv=p=0`;
  const output = execFileSync('ffprobe', [...splitOptions(options), videoPath], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return output.split('\n').filter(Boolean).map(parseFloat);
}

export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'leapmark-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
