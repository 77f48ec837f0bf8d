import { useMemo } from 'react';

import { METRICS, type Metric } from '@/logic/metrics';
import { useMeasurements } from '@/store/MeasurementsContext';

import { useToday } from './useToday';

/** A pending measurement counts unless the server has rejected it. */
export function useMetricsMeasuredToday(): Metric[] {
  const { histories, pendingMeasurements } = useMeasurements();
  const today = useToday();
  return useMemo(() => {
    const pendingMetrics = pendingMeasurements
      .filter(({ localDate, rejectionReason }) => localDate === today && rejectionReason === null)
      .map(({ metric }) => metric);
    return METRICS.filter(
      (metric) =>
        pendingMetrics.includes(metric) ||
        histories[metric].some(({ localDate }) => localDate === today),
    );
  }, [histories, pendingMeasurements, today]);
}
