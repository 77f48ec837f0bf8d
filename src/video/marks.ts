import { findMarksError, type MarksError } from '@/logic/calculation';
import type { MeasurementInput } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';

import { calculateSubmittedFps } from './frameRate';
import type { VideoTimeline } from './timeline';

export const MARK_KEYS = ['frameStart', 'frameEnd'] as const;
export type MarkKey = (typeof MARK_KEYS)[number];
export type Marks = Record<MarkKey, number | null>;

export const NO_MARKS: Marks = { frameStart: null, frameEnd: null };

export type MarksEvaluation =
  | { status: 'incomplete' }
  | { status: 'invalid'; error: MarksError }
  | { status: 'valid'; input: MeasurementInput };

export function evaluateMarks(
  metric: Metric,
  timeline: VideoTimeline,
  captureFps: number | null,
  { frameStart, frameEnd }: Marks,
): MarksEvaluation {
  if (captureFps === null || frameStart === null || frameEnd === null) {
    return { status: 'incomplete' };
  }
  const fps = calculateSubmittedFps(timeline, captureFps, frameStart, frameEnd);
  const input = { metric, fps, frameStart, frameEnd };
  const error = findMarksError(input);
  return error ? { status: 'invalid', error } : { status: 'valid', input };
}

/** Returns the mark that the user is looking for: the first unset or misplaced one, or else the nearer one. */
export function getActiveMarkKey({ frameStart, frameEnd }: Marks, frameIndex: number): MarkKey {
  if (frameStart === null) return 'frameStart';
  if (frameEnd === null || frameEnd <= frameStart) return 'frameEnd';
  const isNearerStart = Math.abs(frameIndex - frameStart) < Math.abs(frameIndex - frameEnd);
  return isNearerStart ? 'frameStart' : 'frameEnd';
}
