import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as recovery from '../exercises/recovery';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const OPPOSITE_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Opposite essentials',
    summary: 'Attacking and blocking power in one session.',
    exercises: [
      { exercise: jumps.backRowJump, sets: 4, reps: 3 },
      { exercise: jumps.blockJump, sets: 3, reps: 4 },
      { exercise: legs.trapBarDeadlift, sets: 3, reps: 5 },
      { exercise: upperBody.pushPress, sets: 3, reps: 6 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: recovery.externalRotation, sets: 2, reps: 12 },
    ],
  },
  jump: {
    name: 'Back-row power',
    summary: 'Jump high and far from behind the attack line.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.backRowJump, sets: 4, reps: 4 },
      { exercise: jumps.broadJump, sets: 4, reps: 3 },
      { exercise: jumps.dumbbellJump, sets: 3, reps: 4 },
      { exercise: upperBody.rotationalThrow, sets: 3, reps: 5 },
    ],
  },
  upperBody: {
    name: 'Heavy swing',
    summary: 'Overhead power for scoring off high balls.',
    exercises: [
      { exercise: upperBody.ballSlam, sets: 4, reps: 6 },
      { exercise: upperBody.pushPress, sets: 4, reps: 5 },
      { exercise: upperBody.pullUp, sets: 3, reps: 6 },
      { exercise: recovery.externalRotation, sets: 3, reps: 12 },
      { exercise: upperBody.pallofPress, sets: 3, reps: 10 },
    ],
  },
  lowerBody: {
    name: 'Hip drive',
    summary: 'Strong hips for a powerful two-foot takeoff.',
    exercises: [
      { exercise: legs.trapBarDeadlift, sets: 4, reps: 5 },
      { exercise: legs.hipThrust, sets: 3, reps: 8 },
      { exercise: legs.bulgarianSplitSquat, sets: 3, reps: 6 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.nordicCurl, sets: 2, reps: 4 },
    ],
  },
  speed: {
    name: 'Block to attack',
    summary: 'Land from the block, get off the net and come back in fast.',
    exercises: [
      { exercise: jumps.hurdleHop, sets: 3, reps: 5 },
      { exercise: jumps.blockJump, sets: 3, reps: 4 },
      { exercise: speed.netTransition, sets: 4, reps: 3 },
      { exercise: speed.turnAndSprint, sets: 3, reps: 2 },
      { exercise: speed.sprint10, sets: 3, reps: 2 },
    ],
  },
};
