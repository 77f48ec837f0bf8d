import { getLocalDate } from '@/logic/dates';
import type { Measurement } from '@/logic/measurement';
import { clamp } from '@/logic/numbers';
import { RejectionError } from '@/logic/rejection';

import { defineCallable } from '../defineCallable';
import { runUserTransaction, type UserTransaction } from '../userTransaction';
import { applyHistoryChange } from './applyHistoryChange';
import { readMeasurement } from './measurementQueries';
import { calculateValidatedResult, enforceDailyLimit } from './measurementRules';

/** Returns undefined when the measurement to replace has been deleted in the meantime. */
async function readReplacedMeasurement(
  context: UserTransaction,
  replacedId: string,
  added: Measurement,
): Promise<Measurement | undefined> {
  const replaced = await readMeasurement(context, replacedId);
  if (!replaced || replaced.deleted) return undefined;
  if (replaced.metric !== added.metric || replaced.localDate !== added.localDate) {
    throw new RejectionError(
      'invalid_request',
      `replacedMeasurementId ${replacedId} is not a "${added.metric}" measurement on ${added.localDate}`,
    );
  }
  return replaced;
}

export const saveMeasurement = defineCallable('saveMeasurement', (request, userId) =>
  runUserTransaction(userId, async (context) => {
    const { id, measurementInput, replacedMeasurementId } = request;
    // Checked before the limit, so that a retry after a lost response succeeds.
    if (await readMeasurement(context, id)) return {};

    const measuredAt = clamp(request.measuredAtMs, context.profile.createdAt, Date.now());
    const added: Measurement = {
      id,
      userId,
      ...measurementInput,
      ...calculateValidatedResult(measurementInput, context.profile),
      measuredAt,
      localDate: getLocalDate(measuredAt, request.timeZone),
      isPR: false,
      deleted: false,
    };
    const removed = replacedMeasurementId
      ? await readReplacedMeasurement(context, replacedMeasurementId, added)
      : undefined;
    // A replacement leaves the date's measurement count unchanged.
    if (!removed) await enforceDailyLimit(context, added);
    await applyHistoryChange(context, { added, removed });
    return {};
  }),
);
