import { getValidBaselineValue, type Goal } from '@/logic/goal';
import { formatTargetValue } from '@/logic/valueFormat';

import { useProfile } from '../useProfile';

/** Returns "43.2 cm", "about 45 cm" for the initial estimate, or null without a valid baseline. */
export function useBaselineText(goal: Goal): string | null {
  const { initialEstimateCm } = useProfile();
  const baselineValue = getValidBaselineValue(goal);
  if (baselineValue === null) return null;

  const valueText = formatTargetValue(goal.metric, baselineValue);
  const isEstimate = goal.metric === 'standing' && baselineValue === initialEstimateCm;
  return isEstimate ? `about ${valueText}` : valueText;
}
