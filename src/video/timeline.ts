import { bisectRight } from 'd3-array';

export interface VideoTimeline {
  /** The presentation time of each frame on the player's clock, ascending. There are at least two. */
  timestampsS: Float64Array;
  /** When the last frame stops being shown. */
  endTimeS: number;
  /** The rate at which the file plays, ignoring dropped frames. */
  playbackFps: number;
  /** The value of the `com.android.capture.fps` tag. */
  taggedCaptureFps: number | null;
  /** Width over height, after rotation. */
  aspectRatio: number;
}

/** A video on the device, ready to be marked. */
export interface SourceVideo {
  uri: string;
  timeline: VideoTimeline;
  isRecordedInApp: boolean;
}

export function getLastFrameIndex(timeline: VideoTimeline): number {
  return timeline.timestampsS.length - 1;
}

export function getFrameTimeS(timeline: VideoTimeline, frameIndex: number): number {
  const timeS = timeline.timestampsS[frameIndex];
  if (timeS === undefined) {
    throw new RangeError(`frameIndex ${frameIndex} is outside 0..${getLastFrameIndex(timeline)}`);
  }
  return timeS;
}

export function getFrameDurationS(timeline: VideoTimeline, frameIndex: number): number {
  const nextTimeS = timeline.timestampsS[frameIndex + 1] ?? timeline.endTimeS;
  return nextTimeS - getFrameTimeS(timeline, frameIndex);
}

/** Returns the index of the last frame at or before `timeS`, or 0 before the first frame. */
export function findFrameIndex(timeline: VideoTimeline, timeS: number): number {
  return Math.max(bisectRight(timeline.timestampsS, timeS) - 1, 0);
}
