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

/** Returns the timeline of consecutive `{ fps, frameCount }` sections, each at a constant rate. */
export function createSectionedTimeline(sections, taggedCaptureFps = null) {
  const timesS = [];
  let endTimeS = 0;
  for (const { fps, frameCount } of sections) {
    for (let index = 0; index < frameCount; index++) timesS.push(endTimeS + index / fps);
    endTimeS += frameCount / fps;
  }
  const timestampsS = Float64Array.from(timesS);
  return {
    timestampsS,
    endTimeS,
    playbackFps: calculatePlaybackFps(timestampsS),
    taggedCaptureFps,
    aspectRatio: 9 / 16,
  };
}

/** Returns the timeline of a constant-rate video. */
export function createTimeline({ fps = 240, frameCount = 1920, taggedCaptureFps = null } = {}) {
  return createSectionedTimeline([{ fps, frameCount }], taggedCaptureFps);
}
