import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as recovery from '../exercises/recovery';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const MIDDLE_BLOCKER_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Middle blocker essentials',
    summary: 'A fast block, net footwork and strength in one session.',
    exercises: [
      { exercise: jumps.blockJump, sets: 3, reps: 5 },
      { exercise: jumps.crossoverBlock, sets: 3, reps: 3 },
      { exercise: legs.frontSquat, sets: 3, reps: 5 },
      { exercise: upperBody.pushPress, sets: 3, reps: 6 },
      { exercise: upperBody.pullUp, sets: 3, reps: 5 },
      { exercise: legs.calfRaise, sets: 2, reps: 12 },
    ],
  },
  jump: {
    name: 'Quick block',
    summary: 'Leave the floor fast from a short dip, again and again.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 3, reps: 10 },
      { exercise: jumps.blockJump, sets: 4, reps: 5 },
      { exercise: jumps.depthJump, sets: 3, reps: 4 },
      { exercise: jumps.pauseSquatJump, sets: 3, reps: 4 },
      { exercise: upperBody.deadBug, sets: 2, reps: 8 },
    ],
  },
  upperBody: {
    name: 'Press over the net',
    summary: 'Shoulders and a trunk that hold firm against a hard hit.',
    exercises: [
      { exercise: upperBody.pushPress, sets: 4, reps: 5 },
      { exercise: upperBody.pullUp, sets: 3, reps: 6 },
      { exercise: upperBody.ballSlam, sets: 3, reps: 6 },
      { exercise: recovery.wallSlide, sets: 2, reps: 10 },
      { exercise: upperBody.shoulderTap, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'Landing strength',
    summary: 'Legs that are ready for a match full of jumps.',
    exercises: [
      { exercise: legs.frontSquat, sets: 4, reps: 5 },
      { exercise: legs.hipThrust, sets: 3, reps: 8 },
      { exercise: legs.stepUp, sets: 3, reps: 6 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 3, reps: 12 },
    ],
  },
  speed: {
    name: 'Close the block',
    summary: 'Reach either pin in time and go straight up.',
    exercises: [
      { exercise: speed.netShuffle, sets: 3, reps: 2 },
      { exercise: jumps.crossoverBlock, sets: 4, reps: 3 },
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: speed.netTransition, sets: 3, reps: 3 },
      { exercise: upperBody.sidePlankLift, sets: 2, reps: 8 },
    ],
  },
};
