import type { AthleteSeed } from './createAthlete';
import { generateHistory } from './generateHistory';

const FREE_ATHLETE_HISTORY_DAY_COUNT = 45;

export function createProAthleteSeed(): AthleteSeed {
  return {
    isPro: true,
    measurements: generateHistory(),
    goals: [
      { metric: 'standing', targetValue: 54, baselineValue: 43.2 },
      { metric: 'sprint10', targetValue: 1.75, baselineValue: 1.9 },
    ],
  };
}

export function createFreeAthleteSeed(): AthleteSeed {
  return {
    profile: { sport: 'basketball', position: 'point_guard', trainingDaysPerWeek: 4 },
    measurements: generateHistory().filter(
      ({ daysAgo = 0 }) => daysAgo <= FREE_ATHLETE_HISTORY_DAY_COUNT,
    ),
    goals: [{ metric: 'reach', targetValue: 305, baselineValue: 292 }],
  };
}
