import { getLocalDate } from '../dates';
import { calculateStreak, getWeekDates } from '../streak';

function getActiveDates(times, timeZone) {
  return new Set(times.map((time) => getLocalDate(Date.parse(time), timeZone)));
}

describe('calculateStreak', () => {
  it.each([
    ['is 0 without activity', [], 0],
    ['counts back from today', ['2027-01-05', '2027-01-06', '2027-01-07'], 3],
    ['counts back from yesterday while today has no activity', ['2027-01-05', '2027-01-06'], 2],
    ['is 0 after a missed day', ['2027-01-04', '2027-01-05'], 0],
    ['restarts after a missed day', ['2027-01-04', '2027-01-05', '2027-01-07'], 1],
    ['ignores a date far in the future', ['2027-01-06', '2027-01-07', '2030-01-01'], 2],
  ])('%s', (_title, activeDates, expectedStreak) => {
    expect(calculateStreak(new Set(activeDates), '2027-01-07')).toBe(expectedStreak);
  });

  it('continues across a new year', () => {
    expect(calculateStreak(new Set(['2026-12-31', '2027-01-01']), '2027-01-01')).toBe(2);
  });

  it('counts the 23-hour day at the start of daylight saving', () => {
    const activeDates = getActiveDates(
      ['2026-03-07T23:50-05:00', '2026-03-08T12:00-04:00', '2026-03-09T00:10-04:00'],
      'America/New_York',
    );
    expect(calculateStreak(activeDates, '2026-03-09')).toBe(3);
  });

  it('counts the 25-hour day at the end of daylight saving once', () => {
    const activeDates = getActiveDates(
      ['2026-11-01T00:10-04:00', '2026-11-01T23:50-05:00'],
      'America/New_York',
    );
    expect(calculateStreak(activeDates, '2026-11-02')).toBe(1);
  });

  it('keeps its length when westward travel moves today back by a day', () => {
    const activeDates = getActiveDates(
      ['2027-01-06T08:00+09:00', '2027-01-07T08:00+09:00', '2027-01-08T08:00+09:00'],
      'Asia/Tokyo',
    );
    const arrivalDate = getLocalDate(Date.parse('2027-01-08T18:00+09:00'), 'Pacific/Honolulu');

    expect(arrivalDate).toBe('2027-01-07');
    expect(calculateStreak(activeDates, arrivalDate)).toBe(3);
  });
});

describe('getWeekDates', () => {
  it.each(['2026-12-28', '2026-12-31', '2027-01-03'])(
    'runs from Monday to Sunday around %s',
    (today) => {
      expect(getWeekDates(today)).toEqual([
        '2026-12-28',
        '2026-12-29',
        '2026-12-30',
        '2026-12-31',
        '2027-01-01',
        '2027-01-02',
        '2027-01-03',
      ]);
    },
  );
});
