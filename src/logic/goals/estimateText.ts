import { formatDayAndMonth } from '../dateFormat';
import type { LocalDate } from '../dates';
import type { Metric } from '../metrics';
import { FLOAT_TOLERANCE, roundHalfUp } from '../numbers';
import { MIN_TREND_DAY_COUNT } from '../trend';
import { formatCount, formatValueWithUnit, getMetricDecimalCount } from '../valueFormat';
import type { GoalEstimate } from './goalEstimate';

const DAYS_PER_WEEK = 7;

function formatMissingDays(missingDayCount: number): string {
  return formatCount(missingDayCount, missingDayCount === MIN_TREND_DAY_COUNT ? 'day' : 'more day');
}

/** Returns "0.5 cm a week". A pace that rounds to zero is given as an upper bound. */
function formatPace(metric: Metric, slopePerDay: number): string {
  const decimalCount = getMetricDecimalCount(metric);
  const weeklyChange = roundHalfUp(Math.abs(slopePerDay) * DAYS_PER_WEEK, decimalCount);
  const amount =
    weeklyChange === 0
      ? `less than ${formatValueWithUnit(metric, 10 ** -decimalCount)}`
      : formatValueWithUnit(metric, weeklyChange);
  return `${amount} a week`;
}

/** Returns the one line that a goal's card shows. */
export function formatEstimateSummary(estimate: GoalEstimate, today: LocalDate): string {
  switch (estimate.type) {
    case 'date':
      return `On pace for ${formatDayAndMonth(estimate.date, today)}`;
    case 'over_two_years':
      return 'More than 2 years at this pace';
    case 'not_reachable':
      return 'At current pace, not reachable';
    case 'not_enough_data':
      return `Not enough data: measure on ${formatMissingDays(estimate.missingDayCount)}`;
  }
}

export interface EstimateExplanation {
  headline: string;
  detail: string;
}

/** Returns the estimate and its reason, for the goal editor. */
export function explainEstimate(
  estimate: GoalEstimate,
  metric: Metric,
  today: LocalDate,
): EstimateExplanation {
  switch (estimate.type) {
    case 'date':
      return {
        headline: `Around ${formatDayAndMonth(estimate.date, today)}`,
        detail: `${formatCount(estimate.remainingDayCount, 'day')} from now, if you keep improving by ${formatPace(metric, estimate.slopePerDay)}.`,
      };
    case 'over_two_years':
      return {
        headline: 'More than 2 years',
        detail: `Lately you improve by ${formatPace(metric, estimate.slopePerDay)}. Try a closer target first.`,
      };
    case 'not_reachable': {
      const isFlat = Math.abs(estimate.slopePerDay) <= FLOAT_TOLERANCE;
      return {
        headline: 'At current pace, not reachable',
        detail: `Your recent results have ${isFlat ? 'stayed level' : 'slipped'}. You get a date as soon as they trend the right way.`,
      };
    }
    case 'not_enough_data':
      return {
        headline: 'Not enough data',
        detail: `Measure on ${formatMissingDays(estimate.missingDayCount)} to get a date based on your own pace.`,
      };
  }
}
