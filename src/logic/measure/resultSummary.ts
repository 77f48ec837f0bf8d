import { getMeasurementValue, type MeasurementResult } from '../measurement';
import { calculateImprovement, isSprint, type Metric } from '../metrics';
import { FLOAT_TOLERANCE } from '../numbers';
import { formatValueWithUnit } from '../valueFormat';

export const REVIEW_THRESHOLD_PERCENT = 25;

/** Excludes the standing reach, which would hide any marking error in a reach result. */
function getValueFromMarks(result: MeasurementResult): number {
  return getMeasurementValue(result) - (result.standingReachCm ?? 0);
}

/** True when `result` beats `record` by so much that a wrong mark or frame rate is likely. */
export function exceedsReviewThreshold(
  metric: Metric,
  result: MeasurementResult,
  record: MeasurementResult,
): boolean {
  const recordValue = getValueFromMarks(record);
  const improvement = calculateImprovement(metric, getValueFromMarks(result), recordValue);
  return improvement > (recordValue * REVIEW_THRESHOLD_PERCENT) / 100 + FLOAT_TOLERANCE;
}

/** Returns "1.3 cm higher than", "0.04 s slower than" or "Equal to". */
export function formatComparison(metric: Metric, value: number, recordValue: number): string {
  const improvement = calculateImprovement(metric, value, recordValue);
  if (improvement === 0) return 'Equal to';
  const [betterWord, worseWord] = isSprint(metric) ? ['faster', 'slower'] : ['higher', 'lower'];
  const difference = formatValueWithUnit(metric, Math.abs(improvement));
  return `${difference} ${improvement > 0 ? betterWord : worseWord} than`;
}

/** Returns "27.7 cm above", "4.0 cm below" or "Level". */
export function formatClearance(reachCm: number, referenceHeightCm: number): string {
  if (reachCm === referenceHeightCm) return 'Level';
  const difference = formatValueWithUnit('reach', Math.abs(reachCm - referenceHeightCm));
  return `${difference} ${reachCm > referenceHeightCm ? 'above' : 'below'}`;
}
