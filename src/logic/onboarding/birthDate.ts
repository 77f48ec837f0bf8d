import { formatLocalDate } from '../dateFormat';
import { localDateSchema, type LocalDate } from '../dates';
import { calculateAgeYears } from '../profile';

const MAX_AGE_YEARS = 110;
const MAX_PART_VALUES = { day: 31, month: 12 };

/** The text of the three birth date fields. */
export interface BirthDateInput {
  day: string;
  month: string;
  year: string;
}

export type BirthDateResult =
  | { isValid: true; birthDate: LocalDate; ageYears: number }
  | { isValid: false; errorMessage: string };

function createFailure(errorMessage: string): BirthDateResult {
  return { isValid: false, errorMessage };
}

/** Accepts any plausible birth date. The minimum age is a separate check. */
export function parseBirthDate(input: BirthDateInput, today: LocalDate): BirthDateResult {
  const day = input.day.trim();
  const month = input.month.trim();
  const year = input.year.trim();
  if (!day || !month || !year) return createFailure('Enter the day, month and year.');
  if (!/^\d{4}$/.test(year)) return createFailure('Enter all four digits of the year.');
  if (Number(month) > MAX_PART_VALUES.month) {
    return createFailure('The month is a number from 1 to 12.');
  }

  const birthDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!localDateSchema.safeParse(birthDate).success) {
    return createFailure('That date doesn’t exist. Check the day and month.');
  }
  if (birthDate > today) return createFailure('That date is in the future.');

  const ageYears = calculateAgeYears(birthDate, today);
  if (ageYears > MAX_AGE_YEARS) return createFailure('That’s too long ago. Check the year.');
  return { isValid: true, birthDate, ageYears };
}

/** Returns whether no further digit can follow `text`, as after the month "4". */
export function isDatePartComplete(part: 'day' | 'month', text: string): boolean {
  return text.length === 2 || Number(`${text}0`) > MAX_PART_VALUES[part];
}

export function toBirthDateInput(birthDate: LocalDate): BirthDateInput {
  return { day: birthDate.slice(8), month: birthDate.slice(5, 7), year: birthDate.slice(0, 4) };
}

/** Returns "12 April 2002". The month's name shows whether day and month were swapped. */
export function formatBirthDate(birthDate: LocalDate): string {
  return formatLocalDate(birthDate, 'd MMMM yyyy');
}
