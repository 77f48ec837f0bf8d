import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { getLocalDate } from '@/logic/dates';
import { isProAt } from '@/logic/entitlement';
import { RejectionError } from '@/logic/rejection';
import { workoutSchema, type PlanCriteria } from '@/logic/workout';
import { getPlanCriteria } from '@/logic/workouts/recommendedPlan';

import { database } from '../database';
import { defineCallable } from '../defineCallable';
import { runUserTransaction } from '../userTransaction';
import {
  buildPlan,
  TEMPLATE_COLLECTION_NAME,
  workoutTemplateSchema,
  type WorkoutTemplate,
} from './workoutTemplate';

/** Reads outside the transaction, which would lock documents that all users share. */
async function readTemplates({ position, ageBand }: PlanCriteria): Promise<WorkoutTemplate[]> {
  const snapshot = await database
    .collection(TEMPLATE_COLLECTION_NAME)
    .where('position', '==', position)
    .where('ageBand', '==', ageBand)
    .get();
  return snapshot.docs.map((document) => workoutTemplateSchema.parse(document.data()));
}

/** Makes the user's recommended workouts equal to the plan for their profile. Writes only differences. */
export const getRecommended = defineCallable('getRecommended', (_request, userId) =>
  runUserTransaction(userId, async ({ transaction, references, profile, entitlement }) => {
    const now = Date.now();
    if (!isProAt(entitlement, now))
      throw new RejectionError('pro_required', `userId ${userId} has no active entitlement`);

    const criteria = getPlanCriteria(profile, getLocalDate(now, profile.timeZone));
    const plan = buildPlan(await readTemplates(criteria), criteria, userId);
    const snapshot = await transaction.get(
      references.workouts.where('source', '==', 'recommended').where('deleted', '==', false),
    );
    const storedWorkouts = snapshot.docs.map((document) => workoutSchema.parse(document.data()));

    const updatedAt = FieldValue.serverTimestamp();
    for (const workout of plan) {
      const isStored = storedWorkouts.some((stored) => isDeepStrictEqual(stored, workout));
      if (!isStored)
        transaction.set(references.workouts.doc(workout.id), { ...workout, updatedAt });
    }
    for (const { id } of storedWorkouts) {
      const isInPlan = plan.some((workout) => workout.id === id);
      if (!isInPlan) transaction.update(references.workouts.doc(id), { deleted: true, updatedAt });
    }
    return {};
  }),
);
