import type { ReactNode } from 'react';

import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { METRICS, type Metric } from '@/logic/metrics';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface Props {
  selectedMetric: Metric;
  onSelect(metric: Metric): void;
}

export function MetricSelector({ selectedMetric, onSelect }: Props): ReactNode {
  return (
    <ChipGroup label="Metric">
      {METRICS.map((metric) => (
        <Chip
          key={metric}
          label={METRIC_DISPLAY[metric].shortName}
          color={metric}
          isSelected={metric === selectedMetric}
          onPress={() => onSelect(metric)}
        />
      ))}
    </ChipGroup>
  );
}
