/** Returns measurement seeds for `values`, `dayStep` days apart and ending today. */
export function buildDailySeeds(metric, values, dayStep = 1) {
  return values.map((value, index) => ({
    metric,
    value,
    daysAgo: (values.length - 1 - index) * dayStep,
  }));
}
