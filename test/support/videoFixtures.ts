import { readFileSync } from 'node:fs';
import path from 'node:path';

import { calculatePlaybackFps } from '@/video/frameRate';
import { readVideoTimeline } from '@/video/readVideoTimeline';

export function getFixturePath(fileName) {
  return path.join(__dirname, '../fixtures', fileName);
}

export function readFixture(fileName) {
  return readFileSync(getFixturePath(fileName));
}

export function createByteSource(bytes) {
  return {
    size: bytes.length,
    async readBytes(offset, length) {
      if (offset + length > bytes.length) {
        throw new RangeError(`offset ${offset} + length ${length} exceeds size ${bytes.length}`);
      }
      return bytes.subarray(offset, offset + length);
    },
  };
}

export function readFixtureTimeline(fileName) {
  return readVideoTimeline(createByteSource(readFixture(fileName)));
}

/** Returns the timeline of a constant-rate video. */
export function createTimeline({ fps = 240, frameCount = 1920, taggedCaptureFps = null } = {}) {
  const timestampsS = Float64Array.from({ length: frameCount }, (_, index) => index / fps);
  return {
    timestampsS,
    endTimeS: frameCount / fps,
    playbackFps: calculatePlaybackFps(timestampsS),
    taggedCaptureFps,
    aspectRatio: 9 / 16,
  };
}
