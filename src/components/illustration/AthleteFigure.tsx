import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

type Point = readonly [x: number, y: number];
type Arm = readonly [elbow: Point, wrist: Point, fingertip: Point];
type Leg = readonly [knee: Point, ankle: Point, toe: Point];

/** Joint positions in side view, relative to the hip. A standing figure is about 125 units tall. */
export interface Pose {
  head: Point;
  shoulder: Point;
  arms: readonly [Arm, Arm];
  legs: readonly [Leg, Leg];
}

const HIP: Point = [0, 0];
const HEAD_RADIUS = 7.6;

function interpolatePoint([startX, startY]: Point, [endX, endY]: Point, fraction: number): Point {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

/** Returns the outline of a segment that tapers from `startRadius` to `endRadius`, with round ends. */
function buildSegmentPath(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
): string {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const formatEdge = ([x, y]: Point, offset: number): string =>
    `${(x + Math.sin(angle) * offset).toFixed(2)} ${(y - Math.cos(angle) * offset).toFixed(2)}`;
  return [
    `M${formatEdge(start, startRadius)}`,
    `L${formatEdge(end, endRadius)}`,
    `A${endRadius} ${endRadius} 0 0 1 ${formatEdge(end, -endRadius)}`,
    `L${formatEdge(start, -startRadius)}`,
    `A${startRadius} ${startRadius} 0 0 1 ${formatEdge(start, startRadius)}Z`,
  ].join('');
}

function buildArmPath(shoulder: Point, [elbow, wrist, fingertip]: Arm): string {
  return (
    buildSegmentPath(shoulder, elbow, 4.6, 3.3) +
    buildSegmentPath(elbow, wrist, 3.4, 2.1) +
    buildSegmentPath(interpolatePoint(wrist, fingertip, 0.3), fingertip, 2.8, 1.5)
  );
}

function buildLegPath([knee, ankle, toe]: Leg): string {
  const calf = interpolatePoint(knee, ankle, 0.3);
  return (
    buildSegmentPath(HIP, knee, 7.4, 4.5) +
    buildSegmentPath(knee, calf, 4.4, 4.8) +
    buildSegmentPath(calf, ankle, 4.8, 2.5)
  );
}

function buildBodyPath({ head, shoulder, arms, legs }: Pose): string {
  const neckPath = buildSegmentPath(shoulder, head, 3.6, 3);
  const armPaths = arms.map((arm) => buildArmPath(shoulder, arm));
  return [neckPath, ...armPaths, ...legs.map(buildLegPath)].join('');
}

function buildUniformPath({ shoulder, legs }: Pose): string {
  const jerseyPath = buildSegmentPath(HIP, interpolatePoint(HIP, shoulder, 0.84), 7.6, 9.8);
  const shortsPaths = legs.map(([knee]) =>
    buildSegmentPath(HIP, interpolatePoint(HIP, knee, 0.45), 8.2, 6.8),
  );
  const shoePaths = legs.map(([, ankle, toe]) => buildSegmentPath(ankle, toe, 3.7, 2.2));
  return [jerseyPath, ...shortsPaths, ...shoePaths].join('');
}

interface Props {
  pose: Pose;
  /** The position of the hip in the parent `Svg`. */
  x: number;
  y: number;
  bodyColor: string;
  uniformColor: string;
  opacity?: number;
}

export function AthleteFigure({ pose, x, y, bodyColor, uniformColor, opacity }: Props): ReactNode {
  const [nearArm] = pose.arms;
  return (
    <G transform={`translate(${x} ${y})`} opacity={opacity}>
      <Path d={buildBodyPath(pose)} fill={bodyColor} />
      <Circle cx={pose.head[0]} cy={pose.head[1]} r={HEAD_RADIUS} fill={bodyColor} />
      <Path d={buildUniformPath(pose)} fill={uniformColor} />
      <Path d={buildArmPath(pose.shoulder, nearArm)} fill={bodyColor} />
    </G>
  );
}
