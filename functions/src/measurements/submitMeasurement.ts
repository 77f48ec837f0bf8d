import { getLocalDate } from '@/logic/dates';
import { getMeasurementValue } from '@/logic/measurement';
import { isBetterValue } from '@/logic/metrics';

import { defineCallable } from '../defineCallable';
import { runUserTransaction } from '../userTransaction';
import { readCurrentRecord } from './measurementQueries';
import { calculateValidatedResult, enforceDailyLimit } from './measurementRules';

/** Computes a result without storing it, so discarding it does not use up the daily limit. */
export const submitMeasurement = defineCallable('submitMeasurement', (input, userId) =>
  runUserTransaction(userId, async (context) => {
    const { metric } = input;
    const result = calculateValidatedResult(input, context.profile);
    const measuredAt = Date.now();
    const localDate = getLocalDate(measuredAt, context.profile.timeZone);
    await enforceDailyLimit(context, { metric, measuredAt, localDate });

    const record = await readCurrentRecord(context, metric);
    const isPR =
      !record || isBetterValue(metric, getMeasurementValue(result), getMeasurementValue(record));
    return { ...result, isPR };
  }),
);
