import { mean } from 'd3-array';

import { FPS_RANGE } from '@/logic/calculation';
import { roundHalfUp } from '@/logic/numbers';

import { getFrameTimeS, type SourceVideo, type VideoTimeline } from './timeline';

/** Slow motion is stored at this rate or less, so a faster file plays in real time. */
const MAX_SLOW_MOTION_PLAYBACK_FPS = 60;
/** Film rate, 23.976 fps, counts as the minimum of 24. */
const MIN_FILM_FPS = 23.9;
/** A dropped frame doubles an interval. Rounding to a coarse timescale adds at most half. */
const MAX_INTERVAL_RATIO = 1.6;

/**
 * Returns the rate of the intervals around the median. The median alone would report 200 or
 * 300 fps for a 240 fps file with a timescale of 600, whose intervals are 2 and 3 ticks.
 */
export function calculatePlaybackFps(timestampsS: Float64Array): number {
  const intervalsS = timestampsS
    .subarray(1)
    .map((timeS, index) => timeS - (timestampsS[index] ?? NaN))
    .sort();
  const medianS = intervalsS[Math.floor((intervalsS.length - 1) / 2)] ?? NaN;
  const typicalIntervalsS = intervalsS.filter(
    (intervalS) =>
      intervalS >= medianS / MAX_INTERVAL_RATIO && intervalS <= medianS * MAX_INTERVAL_RATIO,
  );
  return 1 / (mean(typicalIntervalsS) ?? NaN);
}

/** Returns whether the file plays slowly enough to be a slow-motion export. */
export function canBeSlowMotion({ playbackFps }: VideoTimeline): boolean {
  return Math.round(playbackFps) <= MAX_SLOW_MOTION_PLAYBACK_FPS;
}

/** Returns the rate at which the camera took the frames, or null when only the user can know it. */
export function detectCaptureFps({
  timeline,
  isRecordedInApp,
}: Omit<SourceVideo, 'uri'>): number | null {
  const { playbackFps, taggedCaptureFps } = timeline;
  if (isRecordedInApp || !canBeSlowMotion(timeline)) return playbackFps;
  if (taggedCaptureFps === null) return null;
  // A lower tag is the requested rate, and the phone may have delivered fewer frames.
  return Math.round(taggedCaptureFps) > MAX_SLOW_MOTION_PLAYBACK_FPS
    ? taggedCaptureFps
    : playbackFps;
}

/** Returns whether `captureFps` claims slow motion that the file's tag does not confirm. */
export function isUnverifiedSlowMotion(timeline: VideoTimeline, captureFps: number): boolean {
  return captureFps > timeline.playbackFps && captureFps !== timeline.taggedCaptureFps;
}

/**
 * Returns the rate, to 3 decimals, for which (frameEnd − frameStart) / fps is the real time between
 * the two frames, also with a variable frame rate or dropped frames.
 */
export function calculateSubmittedFps(
  timeline: VideoTimeline,
  captureFps: number,
  frameStart: number,
  frameEnd: number,
): number {
  // An export can play its slowed part at 30 fps and its normal-speed ends at 60 fps or more.
  const playbackFps = isUnverifiedSlowMotion(timeline, captureFps)
    ? calculatePlaybackFps(timeline.timestampsS.subarray(frameStart, frameEnd + 1))
    : timeline.playbackFps;
  const slowMotionFactor = captureFps / playbackFps;
  const playbackDurationS = getFrameTimeS(timeline, frameEnd) - getFrameTimeS(timeline, frameStart);
  const fps = roundHalfUp((slowMotionFactor * (frameEnd - frameStart)) / playbackDurationS, 3);
  return fps >= MIN_FILM_FPS ? Math.max(fps, FPS_RANGE.min) : fps;
}
