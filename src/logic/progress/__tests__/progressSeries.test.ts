import { range } from 'd3-array';

import { buildSeries } from './fixtures';
import { TODAY, toDailyEntries } from '../../__tests__/buildHistory';
import { fromDayIndex } from '../../dates';

const getValues = (points) => points.map(({ value }) => value);
const getAxisDates = (series) => [series.startDayIndex, series.endDayIndex].map(fromDayIndex);

/** 40 cm on each of the last `dayCount` days, and 47 cm on the Thursdays among them. */
function buildLongEntries(dayCount) {
  return range(dayCount).map((daysAgo) => [daysAgo, daysAgo % 7 === 0 ? 47 : 40]);
}

it('returns null when the period has no measurement', () => {
  expect(buildSeries([[10, 45]], { period: '7d' })).toBeNull();
});

describe('axis dates', () => {
  it('span the period when the history is longer', () => {
    const series = buildSeries(
      [
        [50, 40],
        [3, 42],
      ],
      { period: '30d' },
    );
    expect(getAxisDates(series)).toEqual(['2026-12-09', TODAY]);
  });

  it('start at the first measurement when the history is shorter', () => {
    expect(getAxisDates(buildSeries([[12, 40]], { period: '1y' }))).toEqual(['2026-12-26', TODAY]);
  });

  it('span 7 days at least', () => {
    expect(getAxisDates(buildSeries([[0, 40]]))).toEqual(['2027-01-01', TODAY]);
  });

  it('extend to a measurement dated after today', () => {
    const series = buildSeries([[-1, 40]], { period: '7d' });
    expect(getAxisDates(series)).toEqual(['2027-01-01', '2027-01-08']);
  });
});

describe('daily bests', () => {
  it('are on the line, and the other attempts are not', () => {
    const { lineBests, attempts } = buildSeries([
      [1, 40],
      [1, 43],
      [0, 42],
      [0, 41],
    ]);
    expect([getValues(lineBests), getValues(attempts)]).toEqual([
      [43, 42],
      [40, 41],
    ]);
  });

  it('are the lowest times for the sprint', () => {
    const { lineBests } = buildSeries(
      [
        [0, 1.9],
        [0, 1.8],
        [0, 1.85],
      ],
      { metric: 'sprint10' },
    );
    expect(getValues(lineBests)).toEqual([1.8]);
  });

  it('keep the record when a later attempt ties it', () => {
    const { lineBests, currentRecord } = buildSeries([
      [0, 45],
      [0, 45],
    ]);
    expect(lineBests[0].measurement).toBe(currentRecord);
  });
});

describe('aggregation', () => {
  it.each([
    ['90d', 'day', 90],
    ['1y', 'week', 53],
    ['all', 'month', 25],
  ])('shows %s of daily data by %s', (period, expectedAggregation, expectedPointCount) => {
    const { aggregation, lineBests } = buildSeries(buildLongEntries(730), { period });
    expect([aggregation, lineBests.length]).toEqual([expectedAggregation, expectedPointCount]);
  });

  it('leaves a sparse long history by day', () => {
    expect(
      buildSeries([
        [700, 40],
        [1, 44],
        [0, 45],
      ]).aggregation,
    ).toBe('day');
  });

  it('starts a week on Monday', () => {
    const sundayAndMonday = [
      [4, 50],
      [3, 51],
    ];
    const { lineBests } = buildSeries([...buildLongEntries(200), ...sundayAndMonday]);
    expect(getValues(lineBests.slice(-2))).toEqual([50, 51]);
  });

  it('keeps the record when travel gives its later tie an earlier date', () => {
    const tie = [99, 60, { localDate: '2026-09-28' }];
    const { lineBests, currentRecord } = buildSeries([...buildLongEntries(730), [100, 60], tie]);
    expect(lineBests.map(({ measurement }) => measurement)).toContain(currentRecord);
  });
});

describe('summary', () => {
  it('ignores the other attempts of a day', () => {
    const { summary } = buildSeries([
      [2, 40],
      [1, 44],
      [0, 42],
      [0, 30],
    ]);
    expect(summary).toMatchObject({
      latest: { value: 42 },
      best: { value: 44 },
      averageValue: 42,
      trend: { slopePerDay: 1 },
    });
  });

  it('comes from daily bests when the line shows weekly bests', () => {
    const { aggregation, summary } = buildSeries(buildLongEntries(350));
    expect([aggregation, summary.averageValue]).toEqual(['week', 41]);
  });

  it('takes the lowest sprint time as the best', () => {
    const { summary } = buildSeries(toDailyEntries([1.9, 1.8, 1.85]), { metric: 'sprint10' });
    expect(summary.best.value).toBe(1.8);
  });
});
