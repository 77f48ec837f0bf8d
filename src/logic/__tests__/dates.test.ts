import { addDays, getLocalDate, timeZoneSchema } from '../dates';

it.each([
  ['America/Sao_Paulo', '2026-12-31'],
  ['Asia/Kolkata', '2027-01-01'],
])('returns the date in %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-01T01:00Z'), timeZone)).toBe(expectedDate);
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-03-13', 2, '2027-03-15'],
])('addDays(%s, %d) returns %s', (localDate, dayCount, expectedDate) => {
  expect(addDays(localDate, dayCount)).toBe(expectedDate);
});

it('refuses an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
});
