import { calculateResult, findMarksError } from '@/logic/calculation';
import { isProAt } from '@/logic/entitlement';
import type { Measurement, MeasurementInput, MeasurementResult } from '@/logic/measurement';
import type { Profile } from '@/logic/profile';
import { RejectionError } from '@/logic/rejection';

import type { UserTransaction } from '../userTransaction';
import { hasMeasurementOnDate } from './measurementQueries';

export function calculateValidatedResult(
  input: MeasurementInput,
  profile: Profile,
): MeasurementResult {
  const marksError = findMarksError(input);
  if (marksError) {
    const { frameStart, frameEnd, fps } = input;
    throw new RejectionError(
      'invalid_marks',
      `${marksError}: frameStart ${frameStart}, frameEnd ${frameEnd}, fps ${fps}`,
    );
  }
  if (input.metric === 'reach' && profile.standingReachCm === null) {
    throw new RejectionError(
      'standing_reach_missing',
      'metric "reach" requires profile.standingReachCm',
    );
  }
  return calculateResult(input, profile.standingReachCm);
}

/** Rejects a free user's second measurement of a metric on one date. */
export async function enforceDailyLimit(
  context: UserTransaction,
  { metric, measuredAt, localDate }: Pick<Measurement, 'metric' | 'measuredAt' | 'localDate'>,
): Promise<void> {
  if (isProAt(context.entitlement, measuredAt)) return;

  if (await hasMeasurementOnDate(context, metric, localDate)) {
    throw new RejectionError(
      'daily_limit_exceeded',
      `metric "${metric}" already has a measurement on ${localDate}`,
    );
  }
}
