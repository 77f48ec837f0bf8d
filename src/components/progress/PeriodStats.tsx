import type { ReactNode } from 'react';

import { StatTiles } from '@/components/ui';
import type { ProgressSeries } from '@/logic/progress/progressSeries';
import { formatWeeklyRate } from '@/logic/progress/progressText';
import { formatValueWithUnit } from '@/logic/valueFormat';

export function PeriodStats({ series }: { series: ProgressSeries }): ReactNode {
  const { metric } = series;
  const { best, averageValue, trend } = series.summary;
  return (
    <StatTiles
      stats={[
        { label: 'Best', value: formatValueWithUnit(metric, best.value) },
        { label: 'Average', value: formatValueWithUnit(metric, averageValue) },
        { label: 'Per week', value: trend ? formatWeeklyRate(metric, trend) : 'Not yet' },
      ]}
    />
  );
}
