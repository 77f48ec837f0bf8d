import { pairs, range } from 'd3-array';

import { buildHistory, TODAY, toDailyEntries } from '../../__tests__/buildHistory';
import { recomputePRs } from '../../records';
import { buildChartLayout, findNearestPoint } from '../chartLayout';
import { selectGuides } from '../guides';
import { buildProgressSeries } from '../progressSeries';
import { buildLayout, SMALL_CHART_SIZE } from './fixtures';

const getLabels = (ticks) => ticks.map(({ label }) => label);
const getRecordValues = (layout) => layout.recordMarkers.map(({ best }) => best.value).sort();

function buildGoalGuides(metric, ...targetValues) {
  const goals = targetValues.map((targetValue) => ({ metric, targetValue }));
  return selectGuides(metric, goals, 'basketball');
}

describe('time axis', () => {
  it('spaces points by date', () => {
    const [first, second, third] = buildLayout([
      [6, 40],
      [5, 41],
      [0, 42],
    ]).points;
    expect(third.x - second.x).toBeCloseTo(5 * (second.x - first.x));
  });

  it.each([
    ['a daylight saving change', '2027-03-16'],
    ['the leap day', '2028-03-02'],
  ])('spaces consecutive dates evenly across %s', (_name, today) => {
    const { points } = buildLayout(toDailyEntries([40, 41, 42, 43, 44]), { today });
    const gaps = pairs(points, (first, second) => (second.x - first.x).toFixed(6));
    expect(gaps).toEqual(Array(4).fill(gaps[0]));
  });

  it.each([
    ['7d', ['Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu']],
    ['30d', ['10 Dec', '17 Dec', '24 Dec', '31 Dec', '7 Jan']],
    ['90d', ['1 Nov', '1 Dec', '1 Jan']],
    ['1y', ['Mar', 'May', 'Jul', 'Sep', 'Nov', '2027']],
    ['all', ['2023', '2024', '2025', '2026', '2027']],
  ])('labels %s', (period, expectedLabels) => {
    const { timeTicks } = buildLayout(
      [
        [1500, 40],
        [0, 45],
      ],
      { period },
    );
    expect(getLabels(timeTicks)).toEqual(expectedLabels);
  });

  it('finds the point nearest to a touch', () => {
    const { points } = buildLayout([
      [6, 40],
      [5, 41],
      [0, 42],
    ]);
    expect(findNearestPoint(points, points[1].x + 60)).toBe(points[1]);
  });
});

describe('value axis', () => {
  it('has round ticks around the data', () => {
    const { valueTicks } = buildLayout(toDailyEntries([37.3, 52.9]));
    expect(getLabels(valueTicks)).toEqual(['35', '40', '45', '50', '55']);
  });

  it('draws 1 cm of noise as an eighth of its height at most', () => {
    const { points, plot } = buildLayout(toDailyEntries([45, 46]));
    expect(points[0].y - points[1].y).toBeLessThanOrEqual((plot.bottom - plot.top) / 8);
  });

  it('centers equal values', () => {
    const { points, plot } = buildLayout(toDailyEntries([44, 44, 44]));
    expect(points.map(({ y }) => y)).toEqual(Array(3).fill((plot.top + plot.bottom) / 2));
  });

  it('draws a faster sprint higher', () => {
    const { points } = buildLayout(toDailyEntries([1.9, 1.8]), { metric: 'sprint10' });
    expect(points[1].y).toBeLessThan(points[0].y);
  });

  it('says that faster is up for the sprint', () => {
    const { labels } = buildLayout([[0, 1.8]], { metric: 'sprint10' });
    expect(labels).toMatchObject([{ text: 'Faster is up' }]);
  });
});

describe('a far outlier', () => {
  const layout = buildLayout(toDailyEntries([43, 44, 122.6, 45, 47]));

  it('leaves the axis fitted to the other points', () => {
    expect(getLabels(layout.valueTicks)).toEqual(['42', '44', '46', '48', '50']);
  });

  it('is drawn at the edge of the plot', () => {
    expect(layout.points[2]).toMatchObject({ y: layout.plot.top, overflow: 'up' });
  });

  it('does not pull the trend line away from the other points', () => {
    expect(Math.abs(layout.trendLine.start.y - layout.points[0].y)).toBeLessThan(10);
  });

  it('is labelled with its value', () => {
    expect(layout.labels).toMatchObject([{ text: '122.6 cm' }]);
  });
});

describe('trend line', () => {
  it('is absent for two days of data', () => {
    expect(
      buildLayout([
        [1, 40],
        [0, 41],
        [0, 42],
      ]).trendLine,
    ).toBeNull();
  });

  it('passes through three collinear daily bests', () => {
    const { trendLine, points } = buildLayout(toDailyEntries([40, 41, 42]));
    expect([points[0], points[2]]).toMatchObject([trendLine.start, trendLine.end]);
  });
});

describe('guides', () => {
  const entries = toDailyEntries([44, 46]);

  it('draws a near goal as a line', () => {
    const layout = buildLayout(entries, { guides: buildGoalGuides('standing', 54) });
    const expectedY = layout.valueTicks.find(({ label }) => label === '54').y;
    expect(layout.guideLines).toMatchObject([{ label: 'Goal 54 cm', y: expectedY }]);
  });

  it('labels a distant goal at the edge instead of flattening the data', () => {
    expect(buildLayout(entries, { guides: buildGoalGuides('standing', 90) })).toMatchObject({
      guideLines: [],
      labels: [{ text: 'Goal 90 cm', arrow: 'up' }],
      valueTicks: buildLayout(entries).valueTicks,
    });
  });

  it('takes the slowest of several sprint goals as the nearest', () => {
    expect(buildGoalGuides('sprint10', 1.6, 1.75)).toMatchObject([{ label: 'Goal 1.75 s' }]);
  });

  it('labels both a goal and the hoop at one height', () => {
    const guides = buildGoalGuides('reach', 305);
    const { labels } = buildLayout([[0, 298]], { metric: 'reach', guides });
    expect(labels).toMatchObject([{ text: 'Goal 305 cm' }, { text: 'Hoop 305 cm' }]);
  });

  it('gives two distant nets one label', () => {
    const guides = selectGuides('reach', [], 'volleyball');
    const { labels } = buildLayout([[0, 298]], { metric: 'reach', guides });
    expect(labels).toMatchObject([{ text: 'Net 224 / 243 cm', arrow: 'down' }]);
  });
});

describe('record markers', () => {
  it('do not mark a tie', () => {
    expect(getRecordValues(buildLayout(toDailyEntries([40, 45, 45])))).toEqual([40, 45]);
  });

  it('do not mark the best of the period when an older record beats it', () => {
    expect(
      getRecordValues(
        buildLayout(
          [
            [20, 50],
            [0, 45],
          ],
          { period: '7d' },
        ),
      ),
    ).toEqual([]);
  });

  it('are thinned when every day sets a record', () => {
    const layout = buildLayout(toDailyEntries(range(90).map((index) => (400 + index) / 10)));
    expect(layout.recordMarkers.length).toBeLessThanOrEqual(15);
  });

  it.each([
    ['first', 42, [41, 45, 48]],
    ['middle', 45, [42, 44, 48]],
    ['current', 48, [42, 45, 47]],
  ])('follow the deletion of the %s record', (_name, deletedValue, expectedValues) => {
    const history = buildHistory(toDailyEntries([42, 41, 45, 44, 48, 47]));
    const remaining = recomputePRs(history.filter(({ valueCm }) => valueCm !== deletedValue));
    const series = buildProgressSeries(remaining, {
      metric: 'standing',
      period: '7d',
      today: TODAY,
    });

    expect(getRecordValues(buildChartLayout(series, [], SMALL_CHART_SIZE))).toEqual(expectedValues);
  });
});
