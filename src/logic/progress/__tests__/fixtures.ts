import { buildMeasurements } from '../../../../dev/seed/buildMeasurements';
import { buildChartLayout } from '../chartLayout';
import { buildProgressSeries } from '../progressSeries';

/** A Thursday. */
export const TODAY = '2027-01-07';
export const SMALL_CHART_SIZE = { width: 326, height: 200, fontScale: 1 };

/** Each of `entries` is `[daysAgo, value, overrides?]`. */
export function buildHistory(entries, { metric = 'standing', today = TODAY } = {}) {
  return buildMeasurements(
    entries.map(([daysAgo, value, overrides]) => ({ metric, daysAgo, value, ...overrides })),
    { userId: 'user', now: Date.parse(`${today}T12:00Z`), timeZone: 'UTC', standingReachCm: 240 },
  );
}

export function buildSeries(entries, { metric = 'standing', period = 'all', today = TODAY } = {}) {
  return buildProgressSeries(buildHistory(entries, { metric, today }), { metric, period, today });
}

export function buildLayout(entries, { guides = [], size = SMALL_CHART_SIZE, ...query } = {}) {
  return buildChartLayout(buildSeries(entries, query), guides, size);
}

/** Returns entries for `values` on consecutive days that end today. */
export function toDailyEntries(values) {
  return values.map((value, index) => [values.length - 1 - index, value]);
}
