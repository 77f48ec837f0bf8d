import { extent, range, sort, tickStep } from 'd3-array';

import { isSprint, type Metric } from '../metrics';
import { FLOAT_TOLERANCE } from '../numbers';
import { formatDecimal } from '../valueFormat';
import type { ProgressSeries } from './progressSeries';

const MIN_JUMP_SPAN_CM = 8;
const MIN_SPRINT_SPAN_S = 0.16;
const TICK_INTERVAL_COUNT = 4;
const MIN_OUTLIER_TEST_POINT_COUNT = 5;
/** A value is an outlier when it lies this many spans away from the others. */
const OUTLIER_SPAN_RATIO = 2;
/** A guide may stretch the axis to this multiple of the span of the data. */
const MAX_GUIDE_SPAN_RATIO = 2;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: { value: number; label: string }[];
}

export function getMinValueSpan(metric: Metric): number {
  return isSprint(metric) ? MIN_SPRINT_SPAN_S : MIN_JUMP_SPAN_CM;
}

function getExtent(values: readonly number[]): [min: number, max: number] {
  const [min, max] = extent(values);
  if (min === undefined) throw new RangeError('values is empty');
  return [min, max];
}

/** Leaves out far attempts, and the lowest or highest point of the line when it is far from the rest. */
function getDataExtent(series: ProgressSeries, minSpan: number): [min: number, max: number] {
  const lineValues = sort(series.lineBests.map(({ value }) => value));
  const [innerMin, innerMax] = getExtent(
    lineValues.length >= MIN_OUTLIER_TEST_POINT_COUNT ? lineValues.slice(1, -1) : lineValues,
  );
  const maxGap = OUTLIER_SPAN_RATIO * Math.max(innerMax - innerMin, minSpan);
  return getExtent(
    [...lineValues, ...series.attempts.map(({ value }) => value)].filter(
      (value) => value >= innerMin - maxGap && value <= innerMax + maxGap,
    ),
  );
}

/** Widens `low..high` to round ticks, then tick by tick around its middle until it spans `minSpan`. */
function roundAxis(low: number, high: number, minSpan: number, decimalCount: number): ValueAxis {
  const step = tickStep(0, Math.max(high - low, minSpan), TICK_INTERVAL_COUNT);
  let minIndex = Math.floor(low / step + FLOAT_TOLERANCE);
  let maxIndex = Math.ceil(high / step - FLOAT_TOLERANCE);
  while ((maxIndex - minIndex) * step < minSpan) {
    const isNearerToMin = low - minIndex * step < maxIndex * step - high;
    if (isNearerToMin && minIndex > 0) minIndex--;
    else maxIndex++;
  }
  return {
    min: minIndex * step,
    max: maxIndex * step,
    ticks: range(minIndex, maxIndex + 1).map((tickIndex) => ({
      value: tickIndex * step,
      label: formatDecimal(tickIndex * step, decimalCount),
    })),
  };
}

/** Fits round bounds to `series`, and to each of `guideValues` that would not flatten it. */
export function buildValueAxis(series: ProgressSeries, guideValues: readonly number[]): ValueAxis {
  const minSpan = getMinValueSpan(series.metric);
  let [low, high] = getDataExtent(series, minSpan);

  const maxSpan = MAX_GUIDE_SPAN_RATIO * Math.max(high - low, minSpan);
  for (const guideValue of guideValues) {
    const [nextLow, nextHigh] = getExtent([low, high, guideValue]);
    if (nextHigh - nextLow <= maxSpan) [low, high] = [nextLow, nextHigh];
  }

  return roundAxis(low, high, minSpan, isSprint(series.metric) ? 2 : 0);
}
