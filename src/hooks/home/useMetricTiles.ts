import { useMemo } from 'react';

import { summarizeMetric, type MetricSummary } from '@/logic/home/metricSummary';
import { METRICS, type Metric } from '@/logic/metrics';
import { useMeasurements } from '@/store/MeasurementsContext';

import { useIsPro } from '../useEntitlement';
import { useMetricsMeasuredToday } from '../useMetricsMeasuredToday';
import { useToday } from '../useToday';

export type TileStatus = 'never_measured' | 'pending' | 'measured_today' | 'not_measured_today';

export interface MetricTileState {
  metric: Metric;
  summary: MetricSummary | null;
  status: TileStatus;
}

export function useMetricTiles(): MetricTileState[] {
  const { histories, pendingMeasurements } = useMeasurements();
  const metricsMeasuredToday = useMetricsMeasuredToday();
  const today = useToday();
  const isPro = useIsPro();

  return useMemo(() => {
    function getStatus(metric: Metric): TileStatus {
      const isPending = pendingMeasurements.some(
        (pending) => pending.metric === metric && pending.rejectionReason === null,
      );
      if (isPending) return 'pending';
      if (histories[metric].length === 0) return 'never_measured';
      return metricsMeasuredToday.includes(metric) ? 'measured_today' : 'not_measured_today';
    }

    return METRICS.map((metric) => ({
      metric,
      summary: summarizeMetric(histories[metric], today, isPro),
      status: getStatus(metric),
    }));
  }, [histories, pendingMeasurements, metricsMeasuredToday, today, isPro]);
}
