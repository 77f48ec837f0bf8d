import { randomLcg, randomNormal } from 'd3-random';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { calculateResult } from '@/logic/calculation';
import { getMeasurementValue } from '@/logic/measurement';
import { METRICS, type Metric } from '@/logic/metrics';

import type { MeasurementSeed } from './buildMeasurements';

const FPS = 240;
const STANDING_REACH_CM = 240;

/** Frames between the marks at the start and the end of the history, and the chance of a test on any day. */
const METRIC_MODELS: Record<
  Metric,
  {
    firstFrameCount: number;
    lastFrameCount: number;
    noiseFrameCount: number;
    testProbability: number;
  }
> = {
  standing: {
    firstFrameCount: 133,
    lastFrameCount: 153,
    noiseFrameCount: 0.9,
    testProbability: 0.27,
  },
  approach: {
    firstFrameCount: 146,
    lastFrameCount: 166,
    noiseFrameCount: 1.1,
    testProbability: 0.2,
  },
  reach: { firstFrameCount: 144, lastFrameCount: 165, noiseFrameCount: 1.1, testProbability: 0.14 },
  sprint10: {
    firstFrameCount: 482,
    lastFrameCount: 432,
    noiseFrameCount: 3,
    testProbability: 0.17,
  },
};

/** Maps elapsed time to gain, both from 0 to 1: early gains, a long plateau and a recent rise. */
function calculateGain(elapsedFraction: number): number {
  return 0.45 * (1 - Math.exp(-6 * elapsedFraction)) + 0.55 * elapsedFraction ** 9;
}

/** Returns the same plausible history on every call, for the `dayCount` days up to yesterday. */
export function generateHistory(dayCount = 730): MeasurementSeed[] {
  const getRandom = randomLcg(0.42);
  const getNoise = randomNormal.source(getRandom)();
  const seeds: MeasurementSeed[] = [];

  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo--) {
    const gain = calculateGain(1 - daysAgo / dayCount);
    const date = subDays(new Date(), daysAgo);
    let minutes = Math.floor(getRandom() * 90);
    for (const metric of METRICS) {
      const model = METRIC_MODELS[metric];
      if (getRandom() > model.testProbability && daysAgo !== 1) continue;

      const dayFrameCount =
        model.firstFrameCount +
        (model.lastFrameCount - model.firstFrameCount) * gain +
        getNoise() * model.noiseFrameCount;
      const attemptCount = 1 + Math.floor(getRandom() * 3);
      for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
        const frameEnd = Math.round(dayFrameCount + getNoise() * model.noiseFrameCount * 1.5);
        const result = calculateResult(
          { metric, fps: FPS, frameStart: 0, frameEnd },
          STANDING_REACH_CM,
        );
        minutes += 2;
        seeds.push({
          metric,
          daysAgo,
          value: getMeasurementValue(result),
          measuredAt: set(date, { hours: 17, minutes }).getTime(),
        });
      }
    }
  }
  return seeds;
}
