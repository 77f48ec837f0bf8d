import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui';
import { suggestTargets } from '@/logic/goals/goalForm';
import type { Metric } from '@/logic/metrics';
import { formatTargetValue } from '@/logic/valueFormat';

interface Props {
  metric: Metric;
  /** The value that each suggestion beats. */
  referenceValue: number;
  selectedValue: number | undefined;
  onSelect(targetValue: number): void;
}

export function TargetSuggestions({
  metric,
  referenceValue,
  selectedValue,
  onSelect,
}: Props): ReactNode {
  return (
    <ChipGroup label="Suggested targets">
      {suggestTargets(metric, referenceValue).map((targetValue) => (
        <Chip
          key={targetValue}
          label={formatTargetValue(metric, targetValue)}
          color="success"
          isSelected={targetValue === selectedValue}
          onPress={() => onSelect(targetValue)}
        />
      ))}
    </ChipGroup>
  );
}
