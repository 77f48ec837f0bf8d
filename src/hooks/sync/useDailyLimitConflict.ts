import { getLocalDate } from '@/logic/dates';
import type { Measurement, MeasurementInput } from '@/logic/measurement';
import { useMeasurements } from '@/store/MeasurementsContext';
import { useSession } from '@/store/SessionContext';
import type { OutboxItem } from '@/sync/outboxItem';

import { useIsPro } from '../useEntitlement';

interface DailyLimitConflict {
  /** The measurement that uses up the date of `pendingInput`. */
  savedMeasurement: Measurement;
  pendingInput: MeasurementInput;
  replaceSavedMeasurement(): Promise<void>;
}

/** Returns null unless the daily limit rejected `item` and would reject it again. */
export function useDailyLimitConflict(item: OutboxItem): DailyLimitConflict | null {
  const { outbox } = useSession();
  const { histories } = useMeasurements();
  const isPro = useIsPro();
  const { operation, rejectionReason } = item;
  if (operation.type !== 'saveMeasurement' || rejectionReason !== 'daily_limit_exceeded' || isPro) {
    return null;
  }

  const { measurementInput, measuredAtMs, timeZone } = operation.request;
  const measuredDate = getLocalDate(measuredAtMs, timeZone);
  const savedMeasurement = histories[measurementInput.metric].findLast(
    ({ localDate }) => localDate === measuredDate,
  );
  if (!savedMeasurement) return null;

  const request = { ...operation.request, replacedMeasurementId: savedMeasurement.id };
  return {
    savedMeasurement,
    pendingInput: measurementInput,
    replaceSavedMeasurement: () => outbox.retry({ ...item, operation: { ...operation, request } }),
  };
}
