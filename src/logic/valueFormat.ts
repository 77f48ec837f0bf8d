import { isSprint, type Metric } from './metrics';
import { roundHalfUp } from './numbers';

export function formatDecimal(value: number, decimalCount: number): string {
  return roundHalfUp(value, decimalCount).toFixed(decimalCount);
}

export function getMetricUnit(metric: Metric): 's' | 'cm' {
  return isSprint(metric) ? 's' : 'cm';
}

export function getMetricDecimalCount(metric: Metric): number {
  return isSprint(metric) ? 2 : 1;
}

/** Returns "50.5" for a jump or "1.82" for a sprint. */
export function formatMetricValue(metric: Metric, value: number): string {
  return formatDecimal(value, getMetricDecimalCount(metric));
}

/** Returns "50.5 cm" or "1.82 s". */
export function formatValueWithUnit(metric: Metric, value: number): string {
  return `${formatMetricValue(metric, value)} ${getMetricUnit(metric)}`;
}

/** Like `formatValueWithUnit`, but a whole height has no decimal: "54 cm". */
export function formatTargetValue(metric: Metric, value: number): string {
  return formatValueWithUnit(metric, value).replace('.0 cm', ' cm');
}

export function formatFlightTime(flightTimeS: number): string {
  return `${formatDecimal(flightTimeS, 3)} s`;
}

export function formatFrameRate(fps: number): string {
  return `${Math.round(fps)} fps`;
}

/** Returns "1 set" or "3 sets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
