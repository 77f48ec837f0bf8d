import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FormTextField, MetricSelector } from '@/components/ui';
import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { formatEstimateSummary } from '@/logic/goals/estimateText';
import { estimateGoalDate } from '@/logic/goals/goalEstimate';
import type { Metric } from '@/logic/metrics';
import { formatTargetValue, formatValueWithUnit, getMetricUnit } from '@/logic/valueFormat';
import { useMeasurements } from '@/store/MeasurementsContext';

import { GoalEstimateCard } from './GoalEstimateCard';
import { TargetSuggestions } from './TargetSuggestions';

function getTargetHint(
  metric: Metric,
  recordValue: number | null,
  initialEstimate: number | null,
): string {
  if (recordValue !== null) return `Your record is ${formatValueWithUnit(metric, recordValue)}.`;
  if (initialEstimate === null) return 'Your first measurement becomes the starting point.';
  return `Your rough starting point is ${formatTargetValue(metric, initialEstimate)}.`;
}

export function GoalFields({ form }: { form: GoalForm }): ReactNode {
  const { control, metric, recordValue, target, selectMetric, selectTargetValue } = form;
  const { histories } = useMeasurements();
  const { initialEstimateCm } = useProfile();
  const today = useToday();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const initialEstimate = metric === 'standing' ? initialEstimateCm : null;
  const referenceValue = recordValue ?? initialEstimate;
  // On a small phone the keyboard covers the estimate card.
  const hint =
    isKeyboardVisible && target
      ? formatEstimateSummary(estimateGoalDate(target, histories[metric], today), today)
      : getTargetHint(metric, recordValue, initialEstimate);

  return (
    <>
      <MetricSelector selectedMetric={metric} onSelect={selectMetric} />
      <FormTextField
        control={control}
        name="targetValue"
        label="Target"
        unit={getMetricUnit(metric)}
        hint={hint}
        isLarge
        inputMode="decimal"
      />
      {referenceValue !== null && (
        <TargetSuggestions
          metric={metric}
          referenceValue={referenceValue}
          selectedValue={target?.targetValue}
          onSelect={selectTargetValue}
        />
      )}
      <GoalEstimateCard target={target} history={histories[metric]} />
    </>
  );
}
