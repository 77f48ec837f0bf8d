import { calculateDurationS } from '../calculation';
import { getMeasurementValue, type Measurement, type MeasurementInput } from '../measurement';
import { isBetterValue, isSprint } from '../metrics';
import { formatFlightTime, formatValueWithUnit } from '../valueFormat';

export interface ResultSummary {
  value: string;
  caption?: string;
  isBetter?: boolean;
}

/** Returns the flight time of a jump or the time of a sprint. */
export function formatMarkedDuration(input: MeasurementInput): string {
  const durationS = calculateDurationS(input);
  return isSprint(input.metric)
    ? formatValueWithUnit(input.metric, durationS)
    : formatFlightTime(durationS);
}

/** Compares by duration, because only the server computes the height of `pending`. */
export function compareResults(
  saved: Measurement,
  pending: MeasurementInput,
): Record<'saved' | 'pending', ResultSummary> {
  const { metric } = saved;
  const savedValue = formatValueWithUnit(metric, getMeasurementValue(saved));
  const savedDuration = formatMarkedDuration(saved);
  const pendingDuration = formatMarkedDuration(pending);
  const isTie = pendingDuration === savedDuration;
  const isBetter =
    !isTie && isBetterValue(metric, calculateDurationS(pending), calculateDurationS(saved));
  if (isSprint(metric)) {
    return { saved: { value: savedValue }, pending: { value: pendingDuration, isBetter } };
  }

  const difference = isBetter ? 'Higher' : 'Lower';
  return {
    saved: { value: savedValue, caption: `${savedDuration} flight` },
    pending: {
      value: isTie ? 'The same' : difference,
      caption: `${pendingDuration} flight`,
      isBetter,
    },
  };
}
