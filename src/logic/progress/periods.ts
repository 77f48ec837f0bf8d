import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

import { addDays, type LocalDate } from '../dates';
import { getFreeWindowStart } from '../freeLimits';
import type { Measurement } from '../measurement';

export const PERIODS = ['7d', '30d', '90d', '1y', 'all'] as const;
export type Period = (typeof PERIODS)[number];

export const FREE_PERIOD: Period = '7d';

export const PERIOD_LABELS: Record<Period, string> = {
  '7d': '7 days',
  '30d': '30 days',
  '90d': '90 days',
  '1y': '1 year',
  all: 'All',
};

export function isPeriodLocked(period: Period, isPro: boolean): boolean {
  return !isPro && period !== FREE_PERIOD;
}

/** Returns the first date of the rolling `period` that ends on `today`, or null for `all`. */
export function getPeriodStart(period: Period, today: LocalDate): LocalDate | null {
  switch (period) {
    case '7d':
      return getFreeWindowStart(today);
    case '30d':
      return addDays(today, -29);
    case '90d':
      return addDays(today, -89);
    case '1y':
      return addDays(lightFormat(subYears(parseISO(today), 1), 'yyyy-MM-dd'), 1);
    case 'all':
      return null;
  }
}

/** Keeps dates after `today`: travel to the west leaves a measurement dated ahead of the phone. */
export function selectPeriodMeasurements(
  history: readonly Measurement[],
  period: Period,
  today: LocalDate,
): readonly Measurement[] {
  const periodStart = getPeriodStart(period, today);
  if (periodStart === null) return history;
  return history.filter(({ localDate }) => localDate >= periodStart);
}
