import type { AgeBand } from '@/logic/profile';
import type { Exercise } from '@/logic/workout';

import type { Prescription } from './definitions';

const EMPTY_BARBELL_KG = 20;

interface AgeAdaptation {
  alternativeKey?: 'youthAlternative' | 'lowImpactAlternative';
  loadFactor: number;
  maxSetCount: number;
  removedJumpSetCount: number;
}

const AGE_ADAPTATIONS: Record<AgeBand, AgeAdaptation> = {
  '13-15': {
    alternativeKey: 'youthAlternative',
    loadFactor: 0.4,
    maxSetCount: 3,
    removedJumpSetCount: 1,
  },
  '16-20': { loadFactor: 0.75, maxSetCount: 4, removedJumpSetCount: 0 },
  '21-30': { loadFactor: 1, maxSetCount: 4, removedJumpSetCount: 0 },
  '31+': {
    alternativeKey: 'lowImpactAlternative',
    loadFactor: 0.9,
    maxSetCount: 4,
    removedJumpSetCount: 1,
  },
};

/** Rounds to the steps of gym equipment: 2.5 kg on a barbell and 1 kg below its weight. */
function roundLoadKg(loadKg: number): number {
  const stepKg = loadKg >= EMPTY_BARBELL_KG ? 2.5 : 1;
  return Math.round(loadKg / stepKg) * stepKg;
}

/** Returns `prescription` with the exercise, sets and load for `ageBand`. */
export function adaptExercise(
  prescription: Prescription,
  ageBand: AgeBand,
): Omit<Exercise, 'order'> {
  const { alternativeKey, loadFactor, maxSetCount, removedJumpSetCount } = AGE_ADAPTATIONS[ageBand];
  const alternative = alternativeKey && prescription.exercise[alternativeKey];
  const {
    name,
    instructions,
    restS,
    loadKg = 0,
    landingsPerRep,
  } = alternative ?? prescription.exercise;
  const setCount = landingsPerRep ? prescription.sets - removedJumpSetCount : prescription.sets;
  return {
    name,
    instructions,
    sets: Math.min(setCount, maxSetCount),
    reps: prescription.reps,
    loadKg: roundLoadKg(loadKg * loadFactor),
    restS,
  };
}
