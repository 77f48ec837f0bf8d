import { descending } from 'd3-array';

import { compareByMeasuredAt, type Measurement } from '../measurement';

type DatedEntry = Pick<Measurement, 'id' | 'measuredAt' | 'localDate'>;

export interface DatedRow<Entry> {
  entry: Entry;
  isFirstOfDate: boolean;
}

/** Orders newest first. The date takes precedence over the time, so travel cannot split a date's group. */
export function buildDatedRows<Entry extends DatedEntry>(
  entries: readonly Entry[],
): DatedRow<Entry>[] {
  const sortedEntries = [...entries].sort(
    (first, second) =>
      descending(first.localDate, second.localDate) || compareByMeasuredAt(second, first),
  );
  return sortedEntries.map((entry, entryIndex) => ({
    entry,
    isFirstOfDate: entry.localDate !== sortedEntries[entryIndex - 1]?.localDate,
  }));
}
