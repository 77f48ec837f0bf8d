import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { addDays, type EpochMs, type LocalDate } from './dates';

/** Formats `localDate` with a date-fns `pattern`. */
export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return format(parseISO(localDate), pattern);
}

/** Returns "4 January", with the year appended when it differs from that of `today`. */
export function formatDayAndMonth(localDate: LocalDate, today: LocalDate): string {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
}

/** Returns "Today", "Yesterday" or "Monday, 4 January". */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return 'Today';
  if (localDate === addDays(today, -1)) return 'Yesterday';
  return `${formatLocalDate(localDate, 'EEEE')}, ${formatDayAndMonth(localDate, today)}`;
}

/** Returns "18:42" in the device's time zone. */
export function formatTimeOfDay(time: EpochMs): string {
  return format(time, 'HH:mm');
}
