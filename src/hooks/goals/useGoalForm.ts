import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control, type UseFormHandleSubmit } from 'react-hook-form';

import type { GoalTarget } from '@/logic/goal';
import { createGoalFormSchema, type GoalFormValues } from '@/logic/goals/goalForm';
import { getMeasurementValue } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';
import { findCurrentRecord } from '@/logic/records';
import { useMeasurements } from '@/store/MeasurementsContext';

export interface GoalForm {
  control: Control<GoalFormValues, unknown, GoalTarget>;
  handleSubmit: UseFormHandleSubmit<GoalFormValues, GoalTarget>;
  metric: Metric;
  recordValue: number | null;
  /** Undefined while the typed target is invalid. */
  target: GoalTarget | undefined;
  hasChanges: boolean;
  selectMetric(metric: Metric): void;
  selectTargetValue(targetValue: number): void;
}

export function useGoalForm(defaultValues: GoalFormValues): GoalForm {
  const { histories } = useMeasurements();

  function getRecordValue(metric: Metric): number | null {
    const record = findCurrentRecord(histories[metric]);
    return record ? getMeasurementValue(record) : null;
  }

  const schema = createGoalFormSchema(getRecordValue);
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [metric, targetText] = useWatch({ control, name: ['metric', 'targetValue'] });

  return {
    control,
    handleSubmit,
    metric,
    recordValue: getRecordValue(metric),
    target: schema.safeParse({ metric, targetValue: targetText }).data,
    hasChanges: formState.isDirty && targetText.trim() !== '',
    selectMetric(selectedMetric) {
      setValue('metric', selectedMetric, { shouldDirty: true });
      clearErrors('targetValue');
    },
    selectTargetValue(targetValue) {
      setValue('targetValue', String(targetValue), { shouldDirty: true, shouldValidate: true });
    },
  };
}
