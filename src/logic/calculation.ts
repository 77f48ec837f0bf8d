import type { MeasurementInput, MeasurementResult } from './measurement';
import { isSprint, type Metric } from './metrics';
import { FLOAT_TOLERANCE, roundHalfUp } from './numbers';

const GRAVITY_CM_PER_S2 = 981;
const JUMP_DURATION_RANGE_S = { min: 0.1, max: 1.2 };
const SPRINT_DURATION_RANGE_S = { min: 1, max: 5 };

export const FPS_RANGE = { min: 24, max: 1000 };
export const RECOMMENDED_MIN_FPS = 60;

export type MarksError = 'fps_out_of_range' | 'wrong_order' | 'too_short' | 'too_long';

export function getDurationRangeS(metric: Metric): { min: number; max: number } {
  return isSprint(metric) ? SPRINT_DURATION_RANGE_S : JUMP_DURATION_RANGE_S;
}

/** Compares the rounded rate, so 59.94 fps counts as 60. */
export function isLowFrameRate(fps: number): boolean {
  return Math.round(fps) < RECOMMENDED_MIN_FPS;
}

export function calculateDurationS({ fps, frameStart, frameEnd }: MeasurementInput): number {
  return (frameEnd - frameStart) / fps;
}

/** Returns null for valid marks. The ranges are inclusive and apply to the unrounded duration. */
export function findMarksError(input: MeasurementInput): MarksError | null {
  if (input.frameStart < 0 || input.frameEnd <= input.frameStart) return 'wrong_order';
  if (!(input.fps >= FPS_RANGE.min && input.fps <= FPS_RANGE.max)) return 'fps_out_of_range';

  const durationS = calculateDurationS(input);
  const { min, max } = getDurationRangeS(input.metric);
  if (durationS < min - FLOAT_TOLERANCE) return 'too_short';
  if (durationS > max + FLOAT_TOLERANCE) return 'too_long';
  return null;
}

/** Returns h = g·t²/8, unrounded. */
function calculateJumpHeightCm(flightTimeS: number): number {
  return (GRAVITY_CM_PER_S2 * flightTimeS ** 2) / 8;
}

/** Computes the result of valid marks. `standingReachCm` is required for the reach metric only. */
export function calculateResult(
  input: MeasurementInput,
  standingReachCm: number | null,
): MeasurementResult {
  const durationS = calculateDurationS(input);
  if (isSprint(input.metric)) {
    return {
      flightTimeS: null,
      valueCm: null,
      sprintTimeS: roundHalfUp(durationS, 2),
      standingReachCm: null,
    };
  }
  if (input.metric === 'reach' && standingReachCm === null) {
    throw new TypeError('standingReachCm is null for metric "reach"');
  }
  const includedReachCm = input.metric === 'reach' ? standingReachCm : null;
  return {
    flightTimeS: roundHalfUp(durationS, 3),
    valueCm: roundHalfUp(calculateJumpHeightCm(durationS) + (includedReachCm ?? 0), 1),
    sprintTimeS: null,
    standingReachCm: includedReachCm,
  };
}

/** Returns how much the value changes when the marks are one frame further apart, in the metric's unit. */
export function calculateFramePrecision(input: MeasurementInput): number {
  const frameIntervalS = 1 / input.fps;
  if (isSprint(input.metric)) return frameIntervalS;
  const durationS = calculateDurationS(input);
  return calculateJumpHeightCm(durationS + frameIntervalS) - calculateJumpHeightCm(durationS);
}
