import { compareByMeasuredAt, getMeasurementValue, type Measurement } from './measurement';
import { isBetterValue, type Metric } from './metrics';

/**
 * Returns `measurements` in chronological order with `isPR` set on each one that is strictly better
 * than every earlier non-deleted measurement of its metric.
 */
export function recomputePRs(measurements: readonly Measurement[]): Measurement[] {
  const bestValues = new Map<Metric, number>();
  return [...measurements].sort(compareByMeasuredAt).map((measurement) => {
    const { metric, deleted } = measurement;
    const value = getMeasurementValue(measurement);
    const bestValue = bestValues.get(metric);
    const isPR = !deleted && (bestValue === undefined || isBetterValue(metric, value, bestValue));
    if (isPR) bestValues.set(metric, value);
    return isPR === measurement.isPR ? measurement : { ...measurement, isPR };
  });
}

/** `history` holds one metric's measurements in chronological order. */
export function findCurrentRecord(history: readonly Measurement[]): Measurement | undefined {
  return history.findLast((measurement) => measurement.isPR);
}
