import { z } from 'zod';

import { findTargetError, GOAL_TARGET_RANGES, type GoalTarget } from '../goal';
import { isSprint, metricSchema, type Metric } from '../metrics';
import { parseDecimal, roundHalfUp } from '../numbers';
import { formatTargetValue, formatValueWithUnit, getMetricDecimalCount } from '../valueFormat';

const JUMP_SUGGESTION_STEPS_CM = [2, 5, 10];
const SPRINT_SUGGESTION_STEPS_S = [0.02, 0.05, 0.1];

export interface GoalFormValues {
  metric: Metric;
  targetValue: string;
}

/** `getRecordValue` returns null for a metric without a measurement. */
export function createGoalFormSchema(
  getRecordValue: (metric: Metric) => number | null,
): z.ZodType<GoalTarget, GoalFormValues> {
  return z
    .object({ metric: metricSchema, targetValue: z.string() })
    .transform(({ metric, targetValue: text }, context) => {
      const targetValue = roundHalfUp(parseDecimal(text), getMetricDecimalCount(metric));
      const message = getTargetErrorMessage({ metric, targetValue }, getRecordValue(metric));
      if (message !== null) context.addIssue({ code: 'custom', path: ['targetValue'], message });
      return { metric, targetValue };
    });
}

function getTargetErrorMessage(target: GoalTarget, recordValue: number | null): string | null {
  const { metric } = target;
  const targetError = findTargetError(target, recordValue);
  if (targetError === null) return null;
  if (targetError === 'target_already_reached' && recordValue !== null) {
    const direction = isSprint(metric) ? 'faster' : 'higher';
    return `Aim ${direction} than your record of ${formatValueWithUnit(metric, recordValue)}.`;
  }
  const { min, max } = GOAL_TARGET_RANGES[metric];
  return `Enter a target from ${formatTargetValue(metric, min)} to ${formatTargetValue(metric, max)}.`;
}

/** Returns up to three valid targets that beat `referenceValue`, nearest first. Heights are whole. */
export function suggestTargets(metric: Metric, referenceValue: number): number[] {
  const targetValues = isSprint(metric)
    ? SPRINT_SUGGESTION_STEPS_S.map((stepS) => roundHalfUp(referenceValue - stepS, 2))
    : JUMP_SUGGESTION_STEPS_CM.map((stepCm) => Math.floor(referenceValue) + stepCm);
  return targetValues.filter(
    (targetValue) => findTargetError({ metric, targetValue }, referenceValue) === null,
  );
}
