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

const LAST_STILL_FRAME = 119;
const FINISH_FRAME = 552;
const WIDTH = 1280;
const HEIGHT = 720;
const HORIZON_Y = 470;
const FLOOR_Y = 580;
const START_X = 210;
const FINISH_X = 1060;
const STRIDES_PER_S = 2.2;
const ACCELERATION_TIME_S = 0.6;
const TORSO_WIDTH = 40;

/** Returns the distance covered after `elapsedS`, in seconds at top speed. */
function calculateDistance(elapsedS: number): number {
  return elapsedS - ACCELERATION_TIME_S * (1 - Math.exp(-elapsedS / ACCELERATION_TIME_S));
}

/** `amplitude` is 1 for a full stride. */
function drawLeg(hip: Point, phase: number, amplitude: number, color: string): string {
  const thighAngle = 14 + 48 * amplitude * Math.sin(phase);
  const shinAngle = thighAngle - amplitude * (58 + 46 * Math.cos(phase));
  const knee = movePoint(hip, thighAngle, 64);
  const ankle = movePoint(knee, shinAngle, 62);
  return `
    ${drawLine([hip, knee, ankle], 19, color)}
    ${drawLine([ankle, movePoint(ankle, shinAngle + 75, 18)], 17, '#FFFFFF')}
    ${drawLine([hip, movePoint(hip, thighAngle, 28)], 30, PALETTE.shorts)}`;
}

function drawArm(shoulder: Point, phase: number, color: string): string {
  const armAngle = -18 - 58 * Math.sin(phase);
  const elbow = movePoint(shoulder, armAngle, 44);
  return drawLine([shoulder, elbow, movePoint(elbow, armAngle + 90, 40)], 15, color);
}

/** Draws the athlete from the side, with the front of the chest at `chestX`. */
function drawAthlete(chestX: number, elapsedS: number): string {
  const amplitude = Math.min(0.6 + 2 * elapsedS, 1);
  const phase = 1.1 + 2 * Math.PI * STRIDES_PER_S * elapsedS;
  const torsoAngle = 166 - 32 * Math.exp(-elapsedS / ACCELERATION_TIME_S);
  const [torsoOffsetX] = movePoint([0, 0], torsoAngle, 72);
  const hip: Point = [
    chestX - TORSO_WIDTH / 2 - torsoOffsetX,
    FLOOR_Y - 122 - 6 * Math.cos(2 * phase),
  ];
  const shoulder = movePoint(hip, torsoAngle, 72);
  return `
    <ellipse cx="${hip[0] + 10}" cy="${FLOOR_Y - 6}" rx="84" ry="12" fill-opacity="0.3"/>
    ${drawArm(shoulder, phase + Math.PI, PALETTE.shadedSkin)}
    ${drawLeg(hip, phase + Math.PI, amplitude, PALETTE.shadedSkin)}
    ${drawLeg(hip, phase, amplitude, PALETTE.skin)}
    ${drawLine([movePoint(hip, torsoAngle, 16), shoulder], TORSO_WIDTH, PALETTE.jersey)}
    ${drawCircle(movePoint(shoulder, torsoAngle + 4, 40), 20, PALETTE.skin)}
    ${drawArm(shoulder, phase, PALETTE.skin)}`;
}

function drawFrame(frameIndex: number): string {
  const elapsedS = Math.max(frameIndex - LAST_STILL_FRAME, 0) / SCENE_FPS;
  const finishS = (FINISH_FRAME - LAST_STILL_FRAME) / SCENE_FPS;
  const progress = calculateDistance(elapsedS) / calculateDistance(finishS);
  return `
    ${drawGym(WIDTH, HEIGHT, HORIZON_Y)}
    <path d="M0 520H${WIDTH}M0 640H${WIDTH}M${START_X} 520V640M${FINISH_X} 520V640"
      stroke="${PALETTE.courtLine}" stroke-width="4"/>
    <path d="M${START_X} 478l15 42h-30zM${FINISH_X} 478l15 42h-30z" fill="#4FD8C4"/>
    <path d="M${FINISH_X} 220V490" stroke="#4FD8C4" stroke-width="3"/>
    ${drawAthlete(START_X + progress * (FINISH_X - START_X), elapsedS)}`;
}

/** A 10 m sprint from frame 120 to frame 552: 1.80 s. */
export const sprintScene: Scene = { width: WIDTH, height: HEIGHT, frameCount: 640, drawFrame };
