import { least } from 'd3-array';

import {
  areBoxesOverlapping,
  estimateLabelWidth,
  getLabelHeight,
  type Box,
  type ChartSize,
  type Position,
} from './geometry';
import type { Guide } from './guides';

const LINE_GAP = 3;
const MARKER_RADIUS = 6;
const ARROW_CHARACTER_COUNT = 2;

export interface LabelRequest {
  kind: Guide['kind'] | 'note';
  text: string;
  arrow: 'up' | 'down' | null;
  /** The label goes directly above or below `y`, and either starts at `startX` or ends at `endX`. */
  y: number;
  startX: number;
  endX: number;
}

export interface PlacedLabel extends Box, Pick<LabelRequest, 'kind' | 'text' | 'arrow'> {
  align: 'left' | 'right';
}

/** Returns the possible placements, most preferred first. */
function getPlacements(request: LabelRequest, size: ChartSize): PlacedLabel[] {
  const { kind, text, arrow, y, startX, endX } = request;
  const width = estimateLabelWidth(text.length + (arrow ? ARROW_CHARACTER_COUNT : 0), size);
  const height = getLabelHeight(size);
  return [y - LINE_GAP - height, y + LINE_GAP].flatMap((top): PlacedLabel[] => {
    const label = { kind, text, arrow, top, bottom: top + height };
    return [
      { ...label, align: 'left', left: startX, right: startX + width },
      { ...label, align: 'right', left: endX - width, right: endX },
    ];
  });
}

/** Returns a box around each point and the segment that leads to it. */
function getLineBoxes(linePoints: readonly Position[]): Box[] {
  return linePoints.map((point, pointIndex) => {
    const previousPoint = linePoints[pointIndex - 1] ?? point;
    return {
      left: previousPoint.x - MARKER_RADIUS,
      right: point.x + MARKER_RADIUS,
      top: Math.min(previousPoint.y, point.y) - MARKER_RADIUS,
      bottom: Math.max(previousPoint.y, point.y) + MARKER_RADIUS,
    };
  });
}

/**
 * Places each label where it covers the least of the line. `requests` is in order of importance:
 * a label that could only overlap an earlier one is left out.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  linePoints: readonly Position[],
  plot: Box,
  size: ChartSize,
): PlacedLabel[] {
  const lineBoxes = getLineBoxes(linePoints);
  const labels: PlacedLabel[] = [];
  for (const request of requests) {
    const freePlacements = getPlacements(request, size)
      .filter((box) => box.left >= plot.left && box.right <= plot.right)
      .filter((box) => box.top >= 0 && box.bottom <= plot.bottom)
      .filter((box) => !labels.some((label) => areBoxesOverlapping(label, box)));
    const placement = least(
      freePlacements,
      (box) => lineBoxes.filter((lineBox) => areBoxesOverlapping(lineBox, box)).length,
    );
    if (placement) labels.push(placement);
  }
  return labels;
}
