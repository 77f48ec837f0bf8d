import { isProAt } from '@/logic/entitlement';
import { FREE_ACTIVE_GOAL_LIMIT } from '@/logic/freeLimits';
import { findTargetError } from '@/logic/goal';
import { getMeasurementValue } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';
import { roundHalfUp } from '@/logic/numbers';
import { RejectionError } from '@/logic/rejection';
import { getMetricDecimalCount } from '@/logic/valueFormat';

import { defineCallable } from '../defineCallable';
import { readCurrentRecord, readLatestDailyBest } from '../measurements/measurementQueries';
import { runUserTransaction, type UserTransaction } from '../userTransaction';
import { readGoal, readGoals, writeGoal } from './goalDocuments';

async function enforceGoalLimit(context: UserTransaction): Promise<void> {
  if (isProAt(context.entitlement, Date.now())) return;
  const activeGoals = await readGoals(context, ['active']);
  if (activeGoals.length >= FREE_ACTIVE_GOAL_LIMIT) {
    throw new RejectionError(
      'goal_limit_exceeded',
      `Active goal count ${activeGoals.length} is at the free limit`,
    );
  }
}

async function readBaselineValue(context: UserTransaction, metric: Metric): Promise<number | null> {
  const dailyBest = await readLatestDailyBest(context, metric);
  if (dailyBest) return getMeasurementValue(dailyBest);
  return metric === 'standing' ? context.profile.initialEstimateCm : null;
}

/** Creates, edits, archives or reactivates a goal. */
export const saveGoal = defineCallable('saveGoal', (request, userId) =>
  runUserTransaction(userId, async (context) => {
    const { id, metric, status } = request;
    const targetValue = roundHalfUp(request.targetValue, getMetricDecimalCount(metric));
    const storedGoal = await readGoal(context, id);
    const isActivating = status === 'active' && storedGoal?.status !== 'active';
    if (isActivating) await enforceGoalLimit(context);

    const record = status === 'active' ? await readCurrentRecord(context, metric) : undefined;
    const targetError = findTargetError(
      { metric, targetValue },
      record ? getMeasurementValue(record) : null,
    );
    if (targetError)
      throw new RejectionError(
        targetError,
        `targetValue ${targetValue} is invalid for metric "${metric}"`,
      );

    const keepsBaseline = storedGoal?.metric === metric && !isActivating;
    const baselineValue = keepsBaseline
      ? storedGoal.baselineValue
      : await readBaselineValue(context, metric);
    const createdAt = storedGoal?.createdAt ?? Date.now();
    writeGoal(context, {
      id,
      userId,
      metric,
      targetValue,
      baselineValue,
      status,
      createdAt,
      achievedAt: null,
    });
    return {};
  }),
);
