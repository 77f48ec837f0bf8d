import { useMemo } from 'react';

import { useGoals } from '@/hooks/useGoals';
import { useProfile } from '@/hooks/useProfile';
import type { Measurement } from '@/logic/measurement';
import { selectGuides, type Guide } from '@/logic/progress/guides';
import { buildDatedRows, type DatedRow } from '@/logic/progress/listRows';
import { selectPeriodMeasurements } from '@/logic/progress/periods';
import {
  buildProgressSeries,
  type ProgressSeries,
  type SeriesQuery,
} from '@/logic/progress/progressSeries';
import { useMeasurements } from '@/store/MeasurementsContext';
import type { PendingMeasurement } from '@/sync/localView';

export type ProgressRow = DatedRow<Measurement | PendingMeasurement>;

interface ProgressData {
  isLoading: boolean;
  /** Null when the period has no measurement. */
  series: ProgressSeries | null;
  guides: Guide[];
  /** The period's measurements, and the pending ones of any date. */
  rows: ProgressRow[];
  latestMeasurement: Measurement | undefined;
  olderMeasurementCount: number;
  hasPendingResult: boolean;
}

/** Derives what Progress shows from the local cache. */
export function useProgressData({ metric, period, today }: SeriesQuery): ProgressData {
  const { isLoading, histories, pendingMeasurements } = useMeasurements();
  const { activeGoals } = useGoals();
  const { sport } = useProfile();
  const history = histories[metric];

  const series = useMemo(
    () => buildProgressSeries(history, { metric, period, today }),
    [history, metric, period, today],
  );
  const guides = useMemo(
    () => selectGuides(metric, activeGoals, sport),
    [metric, activeGoals, sport],
  );
  const listData = useMemo(() => {
    const measurements = selectPeriodMeasurements(history, period, today);
    const pending = pendingMeasurements.filter((measurement) => measurement.metric === metric);
    return {
      rows: buildDatedRows([...measurements, ...pending]),
      olderMeasurementCount: history.length - measurements.length,
      hasPendingResult: pending.some(({ rejectionReason }) => rejectionReason === null),
    };
  }, [history, pendingMeasurements, metric, period, today]);

  return { isLoading, series, guides, latestMeasurement: history.at(-1), ...listData };
}
