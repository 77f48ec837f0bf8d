import { buildMeasurements } from '../../../dev/seed/buildMeasurements';

/** A Thursday. */
export const TODAY = '2027-01-07';

/** Each of `entries` is `[daysAgo, value, overrides?]`. */
export function buildHistory(entries, { metric = 'standing', today = TODAY } = {}) {
  return buildMeasurements(
    entries.map(([daysAgo, value, overrides]) => ({ metric, daysAgo, value, ...overrides })),
    { userId: 'user', now: Date.parse(`${today}T12:00Z`), timeZone: 'UTC', standingReachCm: 240 },
  );
}

/** Returns entries for `values` on consecutive days that end today. */
export function toDailyEntries(values) {
  return values.map((value, index) => [values.length - 1 - index, value]);
}

export function buildDailyHistory(values, metric?) {
  return buildHistory(toDailyEntries(values), { metric });
}
