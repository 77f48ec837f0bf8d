import { useIsPro } from '@/hooks/useEntitlement';
import { useToday } from '@/hooks/useToday';
import { getFreeWindowStart } from '@/logic/freeLimits';
import type { Measurement } from '@/logic/measurement';
import { findCurrentRecord } from '@/logic/records';
import { useMeasurements } from '@/store/MeasurementsContext';

type MeasurementDetail =
  | { status: 'loading' | 'missing' | 'locked' }
  | { status: 'ready'; measurement: Measurement; currentRecord: Measurement };

/** The free window applies to every measurement but a current record. */
export function useMeasurementDetail(measurementId: string): MeasurementDetail {
  const { isLoading, histories } = useMeasurements();
  const isPro = useIsPro();
  const today = useToday();

  const measurement = Object.values(histories)
    .flat()
    .find(({ id }) => id === measurementId);
  const currentRecord = measurement && findCurrentRecord(histories[measurement.metric]);
  if (!measurement || !currentRecord) return { status: isLoading ? 'loading' : 'missing' };

  const isVisible =
    isPro || measurement === currentRecord || measurement.localDate >= getFreeWindowStart(today);
  return isVisible ? { status: 'ready', measurement, currentRecord } : { status: 'locked' };
}
