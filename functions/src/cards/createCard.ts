import { getLocalDate, getLocalMonth } from '@/logic/dates';
import { isProAt } from '@/logic/entitlement';
import { FREE_MONTHLY_CARD_LIMIT } from '@/logic/freeLimits';
import { RejectionError } from '@/logic/rejection';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../defineCallable';
import { readMeasurement } from '../measurements/measurementQueries';
import { runUserTransaction } from '../userTransaction';

/** Counts a measurement's card once, in the current month of the profile's time zone. */
export const createCard = defineCallable('createCard', ({ measurementId }, userId) =>
  runUserTransaction(userId, async (context) => {
    const { transaction, references, profile, entitlement } = context;
    const cardReference = references.cards.doc(measurementId);
    if ((await transaction.get(cardReference)).exists) return {};

    const measurement = await readMeasurement(context, measurementId);
    if (!measurement || measurement.deleted) {
      throw new RejectionError(
        'measurement_not_found',
        `measurementId ${measurementId} does not exist`,
      );
    }
    const now = Date.now();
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
      userId,
      measurementId,
      localMonth,
      createdAt: Timestamp.fromMillis(now),
    });
    return {};
  }),
);
