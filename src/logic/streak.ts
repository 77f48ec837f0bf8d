import { addDays, type LocalDate } from './dates';

const DAYS_PER_WEEK = 7;

/**
 * Returns the number of consecutive `activeDates` that end today, or yesterday while today has no
 * activity. They may also end tomorrow, because westward travel can move `today` back by a day.
 */
export function calculateStreak(activeDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  const endDate = [addDays(today, 1), today, addDays(today, -1)].find((localDate) =>
    activeDates.has(localDate),
  );
  if (endDate === undefined) return 0;

  let dayCount = 1;
  while (activeDates.has(addDays(endDate, -dayCount))) dayCount++;
  return dayCount;
}

/** Returns the dates from Monday to Sunday of the week that contains `today`. */
export function getWeekDates(today: LocalDate): LocalDate[] {
  const daysSinceMonday = (new Date(today).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(today, dayIndex - daysSinceMonday),
  );
}
