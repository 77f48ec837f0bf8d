import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import {
  selectDeletedMeasurementIds,
  selectHistories,
  selectPendingMeasurements,
  type MeasurementHistories,
  type PendingMeasurement,
} from '@/sync/localView';

import { useSessionValue } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

export interface MeasurementsState {
  /** True until this device has downloaded the measurements once. */
  isLoading: boolean;
  /** All data: the free window is not applied. */
  histories: MeasurementHistories;
  /** Includes the rejected ones. */
  pendingMeasurements: PendingMeasurement[];
}

const MeasurementsContext = createContext<MeasurementsState | null>(null);

export function MeasurementsProvider({ children }: PropsWithChildren): ReactNode {
  const measurements = useSessionValue(({ cache }) => cache.measurements.value);
  const outboxItems = useSessionValue(({ outbox }) => outbox.items);
  // A string compares by value, so other outbox changes do not recompute the histories.
  const joinedDeletedIds = selectDeletedMeasurementIds(outboxItems).join(',');
  const histories = useMemo(
    () => selectHistories(measurements ?? [], joinedDeletedIds.split(',')),
    [measurements, joinedDeletedIds],
  );
  const state = useMemo(
    () => ({
      isLoading: measurements === undefined,
      histories,
      pendingMeasurements: selectPendingMeasurements(measurements ?? [], outboxItems),
    }),
    [measurements, histories, outboxItems],
  );

  return <MeasurementsContext value={state}>{children}</MeasurementsContext>;
}

export function useMeasurements(): MeasurementsState {
  return useRequiredContext(MeasurementsContext, 'MeasurementsProvider');
}
