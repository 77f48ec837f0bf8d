import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import type { Goal } from '@/logic/goal';
import { formatTargetValue } from '@/logic/valueFormat';

/** Returns "Standing jump 54 cm". */
export function formatGoalTitle({ metric, targetValue }: Goal): string {
  return `${METRIC_DISPLAY[metric].name} ${formatTargetValue(metric, targetValue)}`;
}
