import { z } from 'zod';

export const METRICS = ['standing', 'approach', 'reach', 'sprint10'] as const;
export const metricSchema = z.enum(METRICS);
export type Metric = z.infer<typeof metricSchema>;

export function isSprint(metric: Metric): boolean {
  return metric === 'sprint10';
}

/** Returns how much better `value` is than `reference`: positive for a higher jump or a faster sprint. */
export function calculateImprovement(metric: Metric, value: number, reference: number): number {
  return isSprint(metric) ? reference - value : value - reference;
}

export function isBetterValue(metric: Metric, value: number, reference: number): boolean {
  return calculateImprovement(metric, value, reference) > 0;
}
