import { range } from 'd3-array';

import { formatLocalDate } from '../dateFormat';
import { fromDayIndex, MS_PER_DAY } from '../dates';
import { estimateLabelWidth, type ChartSize } from './geometry';
import type { ProgressSeries } from './progressSeries';

const MAX_WEEKDAY_AXIS_DAY_COUNT = 8;
const MAX_DAY_TICK_AXIS_DAY_COUNT = 62;
const MAX_DAY_LABEL_AXIS_DAY_COUNT = 100;
const DAY_STEPS = [2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6];
const MIN_MONTH_DAY_COUNT = 28;
const MIN_YEAR_DAY_COUNT = 365;

/** The room that a label takes, in characters, with the gap to its neighbor. */
const LABEL_LENGTHS = { weekday: 3.6, dayAndMonth: 6.5, monthOrYear: 5 };

type DayRange = Pick<ProgressSeries, 'startDayIndex' | 'endDayIndex'>;

interface DateTick {
  dayIndex: number;
  pattern: string;
}

export interface TimeTick {
  x: number;
  label: string;
}

/** Counts back from `endDayIndex`, so that the last day has a tick. */
function getDayTicks(
  { startDayIndex, endDayIndex }: DayRange,
  dayStep: number,
  pattern: string,
): DateTick[] {
  return range(endDayIndex, startDayIndex - 1, -dayStep)
    .reverse()
    .map((dayIndex) => ({ dayIndex, pattern }));
}

/** Returns the number of months since January 1970. */
function toMonthIndex(dayIndex: number): number {
  const date = new Date(dayIndex * MS_PER_DAY);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** Without `pattern`, a tick names its month, and a January tick its year. */
function getMonthTicks(
  { startDayIndex, endDayIndex }: DayRange,
  monthStep: number,
  pattern?: string,
): DateTick[] {
  return range(toMonthIndex(startDayIndex - 1) + 1, toMonthIndex(endDayIndex) + 1)
    .filter((monthIndex) => monthIndex % monthStep === 0)
    .map((monthIndex) => ({
      dayIndex: Date.UTC(1970, monthIndex) / MS_PER_DAY,
      pattern: pattern ?? (monthIndex % 12 === 0 ? 'yyyy' : 'MMM'),
    }));
}

/** Returns the densest ticks whose labels fit when one day is `charactersPerDay` wide. */
function selectDateTicks(dayRange: DayRange, charactersPerDay: number): DateTick[] {
  const axisDayCount = dayRange.endDayIndex - dayRange.startDayIndex + 1;
  const hasRoom = (stepDayCount: number, labelKind: keyof typeof LABEL_LENGTHS): boolean =>
    stepDayCount * charactersPerDay >= LABEL_LENGTHS[labelKind];

  if (axisDayCount <= MAX_WEEKDAY_AXIS_DAY_COUNT) {
    return getDayTicks(dayRange, hasRoom(1, 'weekday') ? 1 : 2, 'EEE');
  }
  const dayStep = DAY_STEPS.find((step) => hasRoom(step, 'dayAndMonth'));
  if (axisDayCount <= MAX_DAY_TICK_AXIS_DAY_COUNT && dayStep) {
    return getDayTicks(dayRange, dayStep, 'd MMM');
  }
  if (axisDayCount <= MAX_DAY_LABEL_AXIS_DAY_COUNT && hasRoom(MIN_MONTH_DAY_COUNT, 'dayAndMonth')) {
    return getMonthTicks(dayRange, 1, 'd MMM');
  }
  const monthStep = MONTH_STEPS.find((step) => hasRoom(step * MIN_MONTH_DAY_COUNT, 'monthOrYear'));
  const yearStep = Math.ceil(LABEL_LENGTHS.monthOrYear / (MIN_YEAR_DAY_COUNT * charactersPerDay));
  return getMonthTicks(dayRange, monthStep ?? yearStep * 12);
}

/** Returns centered date labels that neither overlap nor leave the chart. */
export function buildTimeTicks(
  dayRange: DayRange,
  getX: (dayIndex: number) => number,
  size: ChartSize,
): TimeTick[] {
  const dayWidth = getX(dayRange.startDayIndex + 1) - getX(dayRange.startDayIndex);
  return selectDateTicks(dayRange, dayWidth / estimateLabelWidth(1, size))
    .map(({ dayIndex, pattern }) => ({
      x: getX(dayIndex),
      label: formatLocalDate(fromDayIndex(dayIndex), pattern),
    }))
    .filter(({ x, label }) => x + estimateLabelWidth(label.length, size) / 2 <= size.width);
}
