import { scaleLinear } from 'd3-scale';

import {
  drawCircle,
  drawGym,
  drawLine,
  movePoint,
  PALETTE,
  SCENE_FPS,
  type Point,
  type Scene,
} from './sceneParts';

const LAST_CONTACT_FRAME = 999;
const LANDING_FRAME = 1120;
const WIDTH = 720;
const HEIGHT = 960;
const HORIZON_Y = 700;
const FLOOR_Y = 826;
const PIXELS_PER_METER = 280;
const GRAVITY_M_PER_S2 = 9.81;

function createEasedTrack(
  frameIndexes: number[],
  values: number[],
): (frameIndex: number) => number {
  return scaleLinear(frameIndexes, values)
    .clamp(true)
    .interpolate(
      (start, end) => (progress) =>
        start + ((end - start) * (1 - Math.cos(Math.PI * progress))) / 2,
    );
}

// The track passes 0 at full speed at takeoff and at landing. Below 0 the legs are straight.
const getCrouchDepth = createEasedTrack([760, 935, 1063, 1177, 1340], [0, 1, -1, 1, 0]);
const getArmAngle = createEasedTrack(
  [760, 915, 1030, 1120, 1230, 1380],
  [10, 32, 156, 152, 40, 10],
);

function calculateLift(frameIndex: number): number {
  const elapsedS = (frameIndex - LAST_CONTACT_FRAME) / SCENE_FPS;
  const remainingS = (LANDING_FRAME - frameIndex) / SCENE_FPS;
  return Math.max((GRAVITY_M_PER_S2 / 2) * elapsedS * remainingS * PIXELS_PER_METER, 0);
}

/** Draws the athlete from the front, with the soles at the origin. */
function drawAthlete(frameIndex: number): string {
  const crouchDepth = Math.max(getCrouchDepth(frameIndex), 0);
  const armAngle = getArmAngle(frameIndex);
  const hipY = -262 + crouchDepth * 84;
  const shoulderY = hipY - 140 + crouchDepth * 30;
  const hip: Point = [20, hipY];
  const knee: Point = [32 + crouchDepth * 40, -142 + crouchDepth * 24];
  const shortsHem: Point = [(hip[0] + knee[0]) / 2, (hipY + knee[1]) / 2];
  const shoulder: Point = [46, shoulderY + 4];
  const elbow = movePoint(shoulder, armAngle, 86);
  const hand = movePoint(elbow, armAngle * 1.2 - 8, 86);

  const rightSide = `
    ${drawLine([hip, knee, [38, -28]], 32, PALETTE.skin)}
    <path d="M16 0V-14Q16 -34 38 -34Q60 -34 68 -12V0Z" fill="${PALETTE.shoe}"/>
    <rect x="15" y="-8" width="54" height="8" rx="2" fill="#FFFFFF"/>
    ${drawLine([hip, shortsHem], 44, PALETTE.shorts)}
    ${drawLine([shoulder, elbow, hand], 26, PALETTE.skin)}`;
  return `
    ${rightSide}<g transform="scale(-1 1)">${rightSide}</g>
    <path d="M-28 ${shoulderY}H28L24 ${hipY - 18}H-24Z" fill="${PALETTE.jersey}"
      stroke="${PALETTE.jersey}" stroke-width="40" stroke-linejoin="round"/>
    ${drawLine(
      [
        [0, shoulderY - 40],
        [0, shoulderY - 18],
      ],
      28,
      PALETTE.skin,
    )}
    ${drawLine(
      [
        [-14, shoulderY + 28],
        [15, shoulderY + 28],
        [-4, shoulderY + 72],
      ],
      9,
      '#FFF3E6',
    )}
    ${drawCircle([0, shoulderY - 60 + crouchDepth * 10], 35, PALETTE.skin)}`;
}

function drawFrame(frameIndex: number): string {
  const lift = calculateLift(frameIndex);
  // The athlete stands on a line, against which the first gap under the feet is easy to see.
  return `
    ${drawGym(WIDTH, HEIGHT, HORIZON_Y)}
    <path d="M150 ${HORIZON_Y + 2}L-40 ${HEIGHT}M570 ${HORIZON_Y + 2}L760 ${HEIGHT}"
      stroke="${PALETTE.courtLine}" stroke-width="5" stroke-opacity="0.7"/>
    <g transform="translate(${WIDTH / 2} ${FLOOR_Y})">
      <ellipse rx="${116 - lift / 3}" ry="17" fill-opacity="${0.4 - lift / 600}"/>
      <rect x="${-WIDTH / 2}" width="${WIDTH}" height="5" fill="${PALETTE.courtLine}"/>
      <g transform="translate(0 ${-lift})">${drawAthlete(frameIndex)}</g>
    </g>`;
}

/** A standing jump with takeoff at frame 1000 and landing at frame 1120: 30.7 cm. */
export const jumpScene: Scene = { width: WIDTH, height: HEIGHT, frameCount: 1920, drawFrame };
