import type { LocalDate } from '../dates';
import {
  calculateAgeYears,
  getAgeBand,
  type AgeBand,
  type ProfileFields,
  type Sport,
} from '../profile';

const BASE_TRAINING_DAY_COUNT = 3;
const GAIN_PER_TRAINING_DAY_CM = 1;

/** Standing jumps at `BASE_TRAINING_DAY_COUNT`. These are a product choice, not a published norm. */
const BASE_ESTIMATES_CM: Record<Sport, Record<AgeBand, number>> = {
  volleyball: { '13-15': 36, '16-20': 45, '21-30': 47, '31+': 42 },
  basketball: { '13-15': 35, '16-20': 44, '21-30': 46, '31+': 41 },
};

type EstimateInput = Pick<ProfileFields, 'sport' | 'birthDate' | 'trainingDaysPerWeek'>;

/** Returns a rough standing jump for an athlete without a measurement. */
export function calculateInitialEstimateCm(
  { sport, birthDate, trainingDaysPerWeek }: EstimateInput,
  today: LocalDate,
): number {
  const ageBand = getAgeBand(calculateAgeYears(birthDate, today));
  const extraDayCount = trainingDaysPerWeek - BASE_TRAINING_DAY_COUNT;
  return BASE_ESTIMATES_CM[sport][ageBand] + extraDayCount * GAIN_PER_TRAINING_DAY_CM;
}
