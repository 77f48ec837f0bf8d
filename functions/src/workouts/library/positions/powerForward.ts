import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const POWER_FORWARD_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Power forward essentials',
    summary: 'Second jumps and box-out strength in one session.',
    exercises: [
      { exercise: jumps.reboundJump, sets: 3, reps: 5 },
      { exercise: jumps.broadJump, sets: 3, reps: 3 },
      { exercise: legs.backSquat, sets: 3, reps: 5 },
      { exercise: upperBody.benchPress, sets: 3, reps: 8 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.farmerCarry, sets: 2, reps: 2 },
    ],
  },
  jump: {
    name: 'Second jump',
    summary: 'Be back in the air first when the ball comes off the rim.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.reboundJump, sets: 4, reps: 5 },
      { exercise: jumps.dumbbellJump, sets: 3, reps: 4 },
      { exercise: jumps.broadJump, sets: 3, reps: 3 },
      { exercise: upperBody.ballSlam, sets: 3, reps: 6 },
    ],
  },
  upperBody: {
    name: 'Own the rebound',
    summary: 'Pull the ball in and keep it.',
    exercises: [
      { exercise: upperBody.benchPress, sets: 4, reps: 6 },
      { exercise: upperBody.pullUp, sets: 4, reps: 5 },
      { exercise: upperBody.rotationalThrow, sets: 3, reps: 5 },
      { exercise: upperBody.farmerCarry, sets: 3, reps: 2 },
      { exercise: upperBody.shoulderTap, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'Box-out strength',
    summary: 'A wide, strong base that is hard to move.',
    exercises: [
      { exercise: legs.backSquat, sets: 4, reps: 5 },
      { exercise: legs.romanianDeadlift, sets: 3, reps: 8 },
      { exercise: legs.lateralLunge, sets: 3, reps: 6 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: upperBody.pallofPress, sets: 3, reps: 10 },
    ],
  },
  speed: {
    name: 'Show and recover',
    summary: 'Step out on the screen and get back to your player.',
    exercises: [
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: jumps.jumpStop, sets: 3, reps: 3 },
      { exercise: speed.closeout, sets: 4, reps: 3 },
      { exercise: speed.laneSlide, sets: 3, reps: 2 },
      { exercise: speed.sprint10, sets: 3, reps: 2 },
    ],
  },
};
