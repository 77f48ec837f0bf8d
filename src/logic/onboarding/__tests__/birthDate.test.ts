import { isDatePartComplete, parseBirthDate } from '../birthDate';

const TODAY = '2027-01-07';

it('accepts single digits and surrounding spaces', () => {
  expect(parseBirthDate({ day: '3 ', month: ' 4', year: '2008' }, TODAY)).toEqual({
    isValid: true,
    birthDate: '2008-04-03',
    ageYears: 18,
  });
});

it('accepts 29 February in a leap year', () => {
  expect(parseBirthDate({ day: '29', month: '2', year: '2008' }, TODAY).isValid).toBe(true);
});

it.each([
  ['', '4', '2008', 'Enter the day, month and year.'],
  ['12', '4', '08', 'Enter all four digits of the year.'],
  ['4', '25', '2008', 'The month is a number from 1 to 12.'],
  ['31', '4', '2008', 'That date doesn’t exist. Check the day and month.'],
  ['29', '2', '2009', 'That date doesn’t exist. Check the day and month.'],
  ['0', '4', '2008', 'That date doesn’t exist. Check the day and month.'],
  ['1', 'ap', '2008', 'That date doesn’t exist. Check the day and month.'],
  ['8', '1', '2027', 'That date is in the future.'],
  ['12', '4', '1908', 'That’s too long ago. Check the year.'],
])('rejects day "%s", month "%s", year "%s"', (day, month, year, errorMessage) => {
  expect(parseBirthDate({ day, month, year }, TODAY)).toEqual({ isValid: false, errorMessage });
});

it.each([
  ['day', '3', false],
  ['day', '4', true],
  ['month', '1', false],
  ['month', '2', true],
  ['month', '01', true],
])('reports the %s "%s" as complete: %s', (part, text, expectedResult) => {
  expect(isDatePartComplete(part, text)).toBe(expectedResult);
});
