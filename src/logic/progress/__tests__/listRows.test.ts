import { buildDatedRows } from '../listRows';

it('keeps each date in one group, newest first, when travel repeats a date', () => {
  const rows = buildDatedRows([
    { id: 'first', measuredAt: 1, localDate: '2027-01-06' },
    { id: 'second', measuredAt: 2, localDate: '2027-01-07' },
    { id: 'third', measuredAt: 3, localDate: '2027-01-06' },
  ]);

  expect(rows.map(({ entry, isFirstOfDate }) => [entry.id, isFirstOfDate])).toEqual([
    ['second', true],
    ['third', true],
    ['first', false],
  ]);
});
