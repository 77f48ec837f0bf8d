import { v4 as createUuid } from 'uuid';

import { calculateResult } from '@/logic/calculation';
import { addDays, getLocalDate, MS_PER_DAY, type EpochMs } from '@/logic/dates';
import { getMeasurementValue, type Measurement, type MeasurementInput } from '@/logic/measurement';
import { isSprint, type Metric } from '@/logic/metrics';
import { roundHalfUp } from '@/logic/numbers';
import { recomputePRs } from '@/logic/records';

const NOMINAL_FPS = 240;
const FRAME_START = 1000;

/** Any other `Measurement` field overrides the built one. */
export interface MeasurementSeed extends Partial<Measurement> {
  metric: Metric;
  /** Centimeters, or seconds for the sprint. */
  value: number;
  daysAgo?: number;
}

export interface SeedContext {
  userId: string;
  now: EpochMs;
  timeZone: string;
  standingReachCm: number;
}

/** Returns marks that give `value`. The rate deviates from 240 fps only where no frame count fits. */
function buildInput({ metric, value }: MeasurementSeed, standingReachCm: number): MeasurementInput {
  const heightCm = metric === 'reach' ? value - standingReachCm : value;
  const durationS = isSprint(metric) ? value : Math.sqrt((8 * heightCm) / 981);
  const frameCount = Math.round(durationS * NOMINAL_FPS);
  const input = {
    metric,
    fps: NOMINAL_FPS,
    frameStart: FRAME_START,
    frameEnd: FRAME_START + frameCount,
  };
  const isExact = getMeasurementValue(calculateResult(input, standingReachCm)) === value;
  return isExact ? input : { ...input, fps: roundHalfUp(frameCount / durationS, 3) };
}

/** Returns chronological measurements with record flags. Seeds of one date keep their order. */
export function buildMeasurements(
  seeds: MeasurementSeed[],
  { userId, now, timeZone, standingReachCm }: SeedContext,
): Measurement[] {
  const today = getLocalDate(now, timeZone);
  const measurements = seeds.map(({ value, daysAgo = 0, ...overrides }, seedIndex) => {
    const input = buildInput({ metric: overrides.metric, value }, standingReachCm);
    return {
      id: createUuid(),
      userId,
      ...input,
      ...calculateResult(input, standingReachCm),
      measuredAt: now - daysAgo * MS_PER_DAY - (seeds.length - seedIndex),
      localDate: addDays(today, -daysAgo),
      isPR: false,
      deleted: false,
      ...overrides,
    };
  });
  return recomputePRs(measurements);
}
