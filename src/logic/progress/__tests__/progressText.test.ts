import { buildHistory, toDailyEntries } from '../../__tests__/buildHistory';
import {
  describeChange,
  describeRecordStatus,
  describeSeries,
  formatWeeklyRate,
} from '../progressText';
import { buildSeries } from './fixtures';

describe('describeChange', () => {
  it.each([
    ['standing', 43.2, 50.5, 'better', '7.3 cm higher in 5 days'],
    ['standing', 50.5, 50.4, 'worse', '0.1 cm lower in 5 days'],
    ['sprint10', 1.9, 1.82, 'better', '0.08 s faster in 5 days'],
    ['sprint10', 1.82, 1.9, 'worse', '0.08 s slower in 5 days'],
    ['standing', 45, 45, 'equal', 'No change'],
  ])('rates %s from %d to %d as %s', (metric, firstValue, latestValue, direction, spokenText) => {
    const series = buildSeries(
      [
        [5, firstValue],
        [0, latestValue],
      ],
      { metric },
    );
    expect(describeChange(series)).toMatchObject({ direction, spokenText });
  });

  it('says in the visible text that a sprint is faster', () => {
    const series = buildSeries(toDailyEntries([1.9, 1.82]), { metric: 'sprint10' });
    expect(describeChange(series).text).toBe('0.08 s faster');
  });

  it('returns null for a single day', () => {
    expect(
      describeChange(
        buildSeries([
          [0, 40],
          [0, 45],
        ]),
      ),
    ).toBeNull();
  });

  it.each([
    ['30d', '1.0 cm in 30 days'],
    ['all', '5.0 cm in 2.5 years'],
  ])('names the duration for %s', (period, expectedText) => {
    const series = buildSeries(
      [
        [913, 40],
        [27, 44],
        [0, 45],
      ],
      { period },
    );
    expect(describeChange(series).text).toBe(expectedText);
  });
});

it.each([
  ['standing', 0.07, '+0.5 cm'],
  ['sprint10', -0.013, '−0.09 s'],
  ['sprint10', -0.0003, '−0.002 s'],
  ['standing', -1e-15, '0.0 cm'],
])('formats a %s slope of %d a day as %s a week', (metric, slopePerDay, expectedText) => {
  expect(formatWeeklyRate(metric, { slopePerDay })).toBe(expectedText);
});

it('describes each measurement relative to the current record', () => {
  const history = buildHistory(toDailyEntries([42, 45, 45, 43.7]));
  expect(history.map((measurement) => describeRecordStatus(measurement, history[1]))).toEqual([
    'Past record',
    'Record',
    'Equals record',
    '1.3 cm off record',
  ]);
});

it('summarizes the graph for a screen reader', () => {
  const series = buildSeries(toDailyEntries([42, 45, 44]), { period: '7d' });
  expect(describeSeries(series, [{ label: 'Goal 50 cm' }])).toBe(
    'Last 7 days. 3 daily bests. Latest 44.0 cm. 2.0 cm higher in 2 days. Best 45.0 cm. Goal 50 cm.',
  );
});
