// Markers of one kind are joined into one SVG path, because each SVG element is a native view.
import type { PlotPosition } from '@/logic/progress/chartLayout';
import type { Position } from '@/logic/progress/geometry';

export const ATTEMPT_OPACITY = 0.5;

export function getCirclePath({ x, y }: Position, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function getDiamondPath({ x, y }: Position, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

/** Returns a chevron that points from a marker at the edge of the plot towards its true value. */
export function getOverflowPath({ x, y, overflow }: PlotPosition): string {
  return overflow === 'up' ? `M${x - 4} ${y - 10}l4 -4l4 4` : `M${x - 4} ${y + 6}l4 4l4 -4`;
}
