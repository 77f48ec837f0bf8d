// All coordinates are in points from the top left corner of the chart.
import { clamp } from '../numbers';

/** Upper bounds for the 12 pt label font at a font scale of 1. */
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_LINE_HEIGHT = 16;

export interface Position {
  x: number;
  y: number;
}

export interface Segment {
  start: Position;
  end: Position;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartSize {
  width: number;
  height: number;
  fontScale: number;
}

export function estimateLabelWidth(characterCount: number, { fontScale }: ChartSize): number {
  return characterCount * LABEL_CHARACTER_WIDTH * fontScale;
}

export function getLabelHeight({ fontScale }: ChartSize): number {
  return LABEL_LINE_HEIGHT * fontScale;
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the part of a segment between `top` and `bottom`, or null when there is none. */
export function clipSegment({ start, end }: Segment, { top, bottom }: Box): Segment | null {
  if (Math.max(start.y, end.y) < top || Math.min(start.y, end.y) > bottom) return null;

  function clipEndpoint(endpoint: Position): Position {
    const y = clamp(endpoint.y, top, bottom);
    if (y === endpoint.y) return endpoint;
    return { x: start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y), y };
  }
  return { start: clipEndpoint(start), end: clipEndpoint(end) };
}

/** Keeps each of `candidates` that is at least `minDistance` from `obstacles` and from those kept before it. */
export function selectSpacedPositions<Candidate extends Position>(
  candidates: readonly Candidate[],
  minDistance: number,
  obstacles: readonly Position[] = [],
): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of candidates) {
    const isTooClose = ({ x, y }: Position): boolean =>
      Math.hypot(x - candidate.x, y - candidate.y) < minDistance;
    if (!selected.some(isTooClose) && !obstacles.some(isTooClose)) selected.push(candidate);
  }
  return selected;
}
