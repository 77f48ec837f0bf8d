import { cross, pairs } from 'd3-array';
import fc from 'fast-check';

import { toDayIndex } from '../../dates';
import { METRICS } from '../../metrics';
import { roundHalfUp } from '../../numbers';
import { buildChartLayout } from '../chartLayout';
import { areBoxesOverlapping, estimateLabelWidth, getLabelHeight } from '../geometry';
import { selectGuides } from '../guides';
import { PERIODS } from '../periods';
import { buildSeries } from './fixtures';

/** What valid marks can give. */
const VALUE_RANGES = {
  standing: [1.3, 176],
  approach: [1.3, 176],
  reach: [241.3, 416],
  sprint10: [1, 5],
};

const fraction = fc.integer({ min: 0, max: 1000 }).map((permille) => permille / 1000);

const chartArbitrary = fc
  .record({
    metric: fc.constantFrom(...METRICS),
    period: fc.constantFrom(...PERIODS),
    sport: fc.constantFrom('volleyball', 'basketball'),
    today: fc.constantFrom('2027-01-07', '2027-03-14', '2027-10-31', '2028-02-29'),
    dayCount: fc.oneof(fc.nat(10), fc.nat(120), fc.nat(800), fc.nat(12_000)),
    spread: fc.constantFrom(0, 0.01, 0.1, 1),
    samples: fc.array(fc.tuple(fraction, fraction), { minLength: 1, maxLength: 80, size: 'max' }),
    outliers: fc.array(fc.tuple(fraction, fraction), { maxLength: 2 }),
    center: fraction,
    target: fraction,
    size: fc.record({
      width: fc.integer({ min: 286, max: 400 }),
      height: fc.integer({ min: 200, max: 260 }),
      fontScale: fc.constantFrom(0.85, 1, 1.3, 1.4),
    }),
  })
  .map(({ metric, period, sport, today, dayCount, spread, center, size, ...fractions }) => {
    const [min, max] = VALUE_RANGES[metric];
    const toValue = (level) => roundHalfUp(min + (max - min) * level, 2);
    const toEntry = ([age, level]) => [Math.round(age * dayCount) - 1, toValue(level)];
    const cluster = fractions.samples.map(([age, level]) => [
      age,
      center + (level - center) * spread,
    ]);
    const series = buildSeries([...cluster, ...fractions.outliers].map(toEntry), {
      metric,
      period,
      today,
    });
    const guides = selectGuides(
      metric,
      [{ metric, targetValue: toValue(fractions.target) }],
      sport,
    );
    return series && { series, ...buildChartLayout(series, guides, size) };
  })
  .filter((chart) => chart !== null);

function assertForAnyChart(predicate) {
  fc.assert(fc.property(chartArbitrary, predicate), { seed: 3, numRuns: 300 });
}

function getDistinctPairs(items) {
  return cross(items, items).filter(([first, second]) => first !== second);
}

it('gives finite coordinates inside the plot for any history', () => {
  assertForAnyChart(({ plot, points, attempts, trendLine, timeTicks, valueTicks, guideLines }) => {
    const trendEndpoints = Object.values(trendLine ?? {});
    const positions = [points, attempts, trendEndpoints, timeTicks, valueTicks, guideLines].flat();
    const isInside = ({ x = plot.left, y = plot.top }) =>
      x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom;
    expect(positions.filter((position) => !isInside(position))).toEqual([]);
  });
});

it('has date labels that never overlap', () => {
  assertForAnyChart(({ timeTicks, size }) => {
    const getHalfWidth = ({ label }) => estimateLabelWidth(label.length, size) / 2;
    expect(timeTicks.length).toBeGreaterThan(0);
    for (const [first, second] of pairs(timeTicks)) {
      expect(first.x + getHalfWidth(first)).toBeLessThan(second.x - getHalfWidth(second));
    }
  });
});

it('has value labels that never overlap', () => {
  assertForAnyChart(({ valueTicks: [first, second], size }) => {
    expect(Math.abs(first.y - second.y)).toBeGreaterThanOrEqual(0.75 * getLabelHeight(size));
  });
});

it('has goal, reference and outlier labels that never overlap', () => {
  assertForAnyChart(({ labels }) => {
    expect(getDistinctPairs(labels).filter((pair) => areBoxesOverlapping(...pair))).toEqual([]);
  });
});

it('always labels the goal', () => {
  assertForAnyChart(({ labels }) => {
    expect(labels.map(({ kind }) => kind)).toContain('goal');
  });
});

it('marks the current record whenever the period holds it', () => {
  assertForAnyChart(({ series: { currentRecord, startDayIndex }, recordMarkers }) => {
    const isMarked = recordMarkers.some(({ best }) => best.measurement === currentRecord);
    expect(isMarked).toBe(toDayIndex(currentRecord.localDate) >= startDayIndex);
  });
});
