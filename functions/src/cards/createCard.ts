import { Timestamp } from 'firebase-admin/firestore';

import { getLocalDate, getLocalMonth, type EpochMs } from '@/logic/dates';
import { isProAt } from '@/logic/entitlement';
import { FREE_MONTHLY_CARD_LIMIT } from '@/logic/freeLimits';
import { RejectionError } from '@/logic/rejection';

import { defineCallable } from '../defineCallable';
import { readMeasurement } from '../measurements/measurementQueries';
import { runUserTransaction, type UserTransaction } from '../userTransaction';

/** Counts a measurement's card once, in the month of `now` in the profile's time zone. */
export async function countCard(
  context: UserTransaction,
  measurementId: string,
  now: EpochMs,
): Promise<void> {
  const { transaction, references, profile, entitlement } = context;
  const cardReference = references.cards.doc(measurementId);
  if ((await transaction.get(cardReference)).exists) return;

  const measurement = await readMeasurement(context, measurementId);
  if (!measurement || measurement.deleted) {
    throw new RejectionError(
      'measurement_not_found',
      `measurementId ${measurementId} does not exist`,
    );
  }
  const localMonth = getLocalMonth(getLocalDate(now, profile.timeZone));
  if (!isProAt(entitlement, now)) {
    const monthCards = await transaction.get(
      references.cards.where('localMonth', '==', localMonth).limit(FREE_MONTHLY_CARD_LIMIT),
    );
    if (monthCards.size >= FREE_MONTHLY_CARD_LIMIT) {
      throw new RejectionError(
        'card_limit_exceeded',
        `localMonth ${localMonth} already has ${monthCards.size} cards`,
      );
    }
  }
  transaction.create(cardReference, {
    id: measurementId,
    userId: profile.id,
    measurementId,
    localMonth,
    createdAt: Timestamp.fromMillis(now),
  });
}

export const createCard = defineCallable('createCard', async ({ measurementId }, userId) => {
  await runUserTransaction(userId, (context) => countCard(context, measurementId, Date.now()));
  return {};
});
