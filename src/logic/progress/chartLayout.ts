import { least, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { DailyBest } from '../dailyBests';
import { compareByMeasuredAt } from '../measurement';
import { isSprint, type Metric } from '../metrics';
import { clamp, roundHalfUp } from '../numbers';
import { fitTrend, getTrendValue } from '../trend';
import { formatValueWithUnit } from '../valueFormat';
import {
  clipSegment,
  estimateLabelWidth,
  getLabelHeight,
  selectSpacedPositions,
  type Box,
  type ChartSize,
  type Position,
  type Segment,
} from './geometry';
import type { Guide } from './guides';
import { placeLabels, type LabelRequest, type PlacedLabel } from './labelPlacement';
import type { DatedValue, ProgressSeries } from './progressSeries';
import { buildTimeTicks, type TimeTick } from './timeAxis';
import { buildValueAxis, type ValueAxis } from './valueAxis';

export const AXIS_LABEL_GAP = 8;
const HORIZONTAL_MARGIN = 16;
/** Keeps the markers of the first and last day inside the grid. */
const TIME_AXIS_INSET = 8;
const OUTLIER_LABEL_GAP = 12;
const MIN_RECORD_MARKER_DISTANCE = 20;
const MIN_DOT_MARKER_DISTANCE = 10;

export interface PlotPosition extends Position {
  /** Set for a value beyond the axis. Its `y` is then at that edge of the plot. */
  overflow: 'up' | 'down' | null;
}

export interface ChartPoint extends PlotPosition {
  best: DailyBest;
}

type PositionedGuide = Guide & Omit<PlotPosition, 'x'>;

export interface ChartLayout {
  size: ChartSize;
  plot: Box;
  timeTicks: TimeTick[];
  valueTicks: { y: number; label: string }[];
  /** Ordered by `x`. */
  points: ChartPoint[];
  /** The points that have room for a marker. Records are ordered newest first. */
  recordMarkers: ChartPoint[];
  dotMarkers: ChartPoint[];
  attempts: PlotPosition[];
  trendLine: Segment | null;
  guideLines: PositionedGuide[];
  labels: PlacedLabel[];
}

/** Leaves room for the axis labels, and for one row of labels above the plot. */
function getPlotBox(valueAxis: ValueAxis, size: ChartSize): Box {
  const labelLength = Math.max(...valueAxis.ticks.map(({ label }) => label.length));
  const labelRowHeight = Math.ceil(getLabelHeight(size)) + AXIS_LABEL_GAP;
  return {
    left: HORIZONTAL_MARGIN + Math.ceil(estimateLabelWidth(labelLength, size)) + AXIS_LABEL_GAP,
    right: size.width - HORIZONTAL_MARGIN,
    top: labelRowHeight,
    bottom: size.height - labelRowHeight,
  };
}

/** Newer records take precedence, so the current record always has its marker. */
function selectRecordMarkers(points: readonly ChartPoint[]): ChartPoint[] {
  const recordPoints = sort(
    points.filter(({ best }) => best.measurement.isPR),
    (first, second) => compareByMeasuredAt(second.best.measurement, first.best.measurement),
  );
  return selectSpacedPositions(recordPoints, MIN_RECORD_MARKER_DISTANCE);
}

/** The two net heights share one label when both are beyond the same edge of the plot. */
function mergeDistantNets(guides: PositionedGuide[]): PositionedGuide[] {
  const [lowNet, highNet] = guides.filter(({ kind }) => kind === 'reference');
  if (!lowNet?.overflow || lowNet.overflow !== highNet?.overflow) return guides;
  return [
    ...guides.filter(({ kind }) => kind === 'goal'),
    { ...highNet, label: `Net ${lowNet.value} / ${highNet.value} cm` },
  ];
}

function getLabelRequests(
  metric: Metric,
  guides: PositionedGuide[],
  points: ChartPoint[],
  plot: Box,
): LabelRequest[] {
  const plotEdges = { startX: plot.left, endX: plot.right };
  const requests: LabelRequest[] = [];
  if (isSprint(metric)) {
    requests.push({ kind: 'note', text: 'Faster is up', arrow: 'up', y: plot.top, ...plotEdges });
  }
  for (const { kind, label, overflow, y } of mergeDistantNets(guides)) {
    requests.push({ kind, text: label, arrow: overflow, y, ...plotEdges });
  }
  for (const { x, y, best } of points.filter(({ overflow }) => overflow)) {
    const text = formatValueWithUnit(metric, best.value);
    const markerEdges = { startX: x + OUTLIER_LABEL_GAP, endX: x - OUTLIER_LABEL_GAP };
    requests.push({ kind: 'note', text, arrow: null, y, ...markerEdges });
  }
  return requests;
}

/** Converts `series` and `guides` to the coordinates of everything that the chart draws. */
export function buildChartLayout(
  series: ProgressSeries,
  guides: readonly Guide[],
  size: ChartSize,
): ChartLayout {
  const guideValues = guides.map(({ value }) => value);
  const valueAxis = buildValueAxis(series, guideValues);
  const plot = getPlotBox(valueAxis, size);
  const getX = scaleLinear(
    [series.startDayIndex, series.endDayIndex],
    [plot.left + TIME_AXIS_INSET, plot.right - TIME_AXIS_INSET],
  );
  const valueScale = scaleLinear(
    [valueAxis.min, valueAxis.max],
    isSprint(series.metric) ? [plot.top, plot.bottom] : [plot.bottom, plot.top],
  );

  /** Rounds, so that floating-point error cannot push a value on the axis bound beyond it. */
  function getY(value: number): number {
    return roundHalfUp(valueScale(value), 2);
  }

  function positionValue(value: number): Omit<PlotPosition, 'x'> {
    const y = getY(value);
    if (y === clamp(y, plot.top, plot.bottom)) return { y, overflow: null };
    return y < plot.top ? { y: plot.top, overflow: 'up' } : { y: plot.bottom, overflow: 'down' };
  }

  function positionPoint({ dayIndex, value }: DatedValue): PlotPosition {
    return { x: getX(dayIndex), ...positionValue(value) };
  }

  /** Fits the drawn points: a fit of all daily bests would run below a line of monthly bests. */
  function getTrendLine(points: readonly ChartPoint[]): Segment | null {
    const { first, latest } = series.summary;
    const drawnBests = points.filter(({ overflow }) => !overflow).map(({ best }) => best);
    const trend = fitTrend(drawnBests) ?? series.summary.trend;
    if (!trend) return null;
    const getEndpoint = ({ dayIndex }: DailyBest): Position => ({
      x: getX(dayIndex),
      y: getY(getTrendValue(trend, dayIndex)),
    });
    return clipSegment({ start: getEndpoint(first), end: getEndpoint(latest) }, plot);
  }

  const points = series.lineBests.map((best) => ({ ...positionPoint(best), best }));
  const positionedGuides = guides.map((guide) => ({ ...guide, ...positionValue(guide.value) }));
  const recordMarkers = selectRecordMarkers(points);
  const hasRoomForDots = points.length * MIN_DOT_MARKER_DISTANCE <= plot.right - plot.left;
  const dotPoints = hasRoomForDots ? points : points.slice(-1);
  const labelRequests = getLabelRequests(series.metric, positionedGuides, points, plot);

  return {
    size,
    plot,
    timeTicks: buildTimeTicks(series, getX, size),
    valueTicks: valueAxis.ticks.map(({ value, label }) => ({ y: getY(value), label })),
    points,
    recordMarkers,
    dotMarkers: selectSpacedPositions(dotPoints, MIN_DOT_MARKER_DISTANCE, recordMarkers),
    attempts: series.attempts.map(positionPoint),
    trendLine: getTrendLine(points),
    guideLines: positionedGuides.filter(({ overflow }) => !overflow),
    labels: placeLabels(labelRequests, points, plot, size),
  };
}

export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  return least(points, (point) => Math.abs(point.x - x));
}
