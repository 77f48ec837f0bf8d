import type { MeasurementInput } from '@/logic/measurement';
import { isSprint } from '@/logic/metrics';

import { getFrameDurationS, getFrameTimeS, type VideoTimeline } from './timeline';

/** Keeps a whole millisecond such as 1.001 × 1000 = 1000.9999999999999 from being floored. */
const FLOAT_TOLERANCE_MS = 1e-6;

/** Returns the `currentTime` at which the player of `platform` (`Platform.OS`) shows `frameIndex`. */
export function calculateSeekTimeS(
  timeline: VideoTimeline,
  frameIndex: number,
  platform: string,
): number {
  const frameTimeS = getFrameTimeS(timeline, frameIndex);
  // ExoPlayer truncates the position to milliseconds and shows the first frame at or after it.
  if (platform === 'android') {
    return (Math.floor(frameTimeS * 1000 + FLOAT_TOLERANCE_MS) + 0.5) / 1000;
  }
  // AVPlayer shows the last frame at or before the position.
  return frameTimeS + getFrameDurationS(timeline, frameIndex) / 2;
}

/** Returns the thumbnail time of the card's still: the middle of a flight, or a sprint's finish. */
export function calculateStillTimeS(
  timeline: VideoTimeline,
  { metric, frameStart, frameEnd }: MeasurementInput,
): number {
  const frameIndex = isSprint(metric) ? frameEnd : Math.floor((frameStart + frameEnd) / 2);
  // Android takes the nearest frame and iOS the preceding one; a quarter frame satisfies both.
  return getFrameTimeS(timeline, frameIndex) + getFrameDurationS(timeline, frameIndex) / 4;
}
