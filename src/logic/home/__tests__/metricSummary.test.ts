import { buildDailyHistory, buildHistory, TODAY } from '../../__tests__/buildHistory';
import { METRICS } from '../../metrics';
import { findAvailableMetric, getSparklineDomain, summarizeMetric } from '../metricSummary';

describe('summarizeMetric', () => {
  const history = buildHistory([
    [7, 50],
    [6, 44],
    [0, 45],
  ]);

  it('limits a free sparkline to today and the six dates before', () => {
    expect(summarizeMetric(history, TODAY, false).sparklineValues).toEqual([44, 45]);
  });

  it('includes older dates in a Pro sparkline', () => {
    expect(summarizeMetric(history, TODAY, true).sparklineValues).toEqual([50, 44, 45]);
  });

  it('keeps the last seven daily bests in a sparkline', () => {
    const longHistory = buildDailyHistory([40, 41, 42, 43, 44, 45, 46, 47]);

    expect(summarizeMetric(longHistory, TODAY, true).sparklineValues).toEqual([
      41, 42, 43, 44, 45, 46, 47,
    ]);
  });

  it('takes the latest value and the record from outside the free window', () => {
    expect(
      summarizeMetric(
        buildHistory([
          [30, 50],
          [20, 44],
        ]),
        TODAY,
        false,
      ),
    ).toMatchObject({
      latestValue: 44,
      record: { valueCm: 50 },
    });
  });

  it('returns null for an empty history', () => {
    expect(summarizeMetric([], TODAY, true)).toBeNull();
  });
});

describe('getSparklineDomain', () => {
  it('centers 1 cm of noise in 4 cm', () => {
    expect(getSparklineDomain('standing', [45, 46])).toEqual([43.5, 47.5]);
  });

  it('fits a larger change exactly', () => {
    expect(getSparklineDomain('standing', [52, 45])).toEqual([45, 52]);
  });
});

describe('findAvailableMetric', () => {
  it('skips the metrics that a free user has measured today', () => {
    expect(findAvailableMetric(['standing', 'approach'], false)).toBe('reach');
  });

  it('returns null once a free user has measured every metric', () => {
    expect(findAvailableMetric(METRICS, false)).toBeNull();
  });

  it('skips nothing for a Pro user', () => {
    expect(findAvailableMetric(METRICS, true)).toBe('standing');
  });
});
