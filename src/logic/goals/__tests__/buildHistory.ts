import { buildMeasurements } from '../../../../dev/seed/buildMeasurements';

export const TODAY = '2027-01-07';

/** Each entry is `[daysAgo, value]`. */
export function buildHistory(entries, metric = 'standing') {
  return buildMeasurements(
    entries.map(([daysAgo, value]) => ({ metric, daysAgo, value })),
    { userId: 'user', now: Date.parse(`${TODAY}T12:00Z`), timeZone: 'UTC', standingReachCm: 240 },
  );
}

/** Returns one measurement per value, on consecutive dates that end today. */
export function buildDailyHistory(values, metric?) {
  return buildHistory(
    values.map((value, valueIndex) => [values.length - 1 - valueIndex, value]),
    metric,
  );
}
