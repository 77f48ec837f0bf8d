import { z } from 'zod';

export const MS_PER_DAY = 86_400_000;

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A calendar date as YYYY-MM-DD. String order equals chronological order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

const firestoreTimestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });

/** Accepts a cached number or a Firestore `Timestamp`, so one schema parses both sources. */
export const epochMsSchema = z.union([
  z.number(),
  firestoreTimestampSchema.transform(
    ({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1e6),
  ),
]);

function createDateFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
}

function isValidTimeZone(timeZone: string): boolean {
  try {
    createDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'Not an IANA time zone');

export function getLocalDate(time: EpochMs, timeZone: string): LocalDate {
  const [month, day, year] = createDateFormat(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar month of `localDate` as YYYY-MM. */
export function getLocalMonth(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

/** Returns the number of calendar days since 1970-01-01. Daylight saving does not affect it. */
export function toDayIndex(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(localDate) + dayCount);
}
