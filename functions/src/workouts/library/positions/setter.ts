import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const SETTER_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Setter essentials',
    summary: 'Quick feet, a balanced jump and strong hands in one session.',
    exercises: [
      { exercise: speed.setterRelease, sets: 3, reps: 3 },
      { exercise: jumps.jumpSet, sets: 3, reps: 6 },
      { exercise: legs.frontSquat, sets: 3, reps: 6 },
      { exercise: upperBody.chestPass, sets: 3, reps: 6 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.pallofPress, sets: 2, reps: 10 },
    ],
  },
  jump: {
    name: 'Jump-set balance',
    summary: 'Go straight up from any spot, so every set leaves from the same height.',
    exercises: [
      { exercise: jumps.lineHop, sets: 2, reps: 10 },
      { exercise: jumps.jumpSet, sets: 4, reps: 5 },
      { exercise: jumps.blockJump, sets: 3, reps: 4 },
      { exercise: jumps.singleLegHop, sets: 3, reps: 3 },
      { exercise: upperBody.deadBug, sets: 2, reps: 8 },
    ],
  },
  upperBody: {
    name: 'Fast hands',
    summary: 'The push and trunk control to reach the far pin without winding up.',
    exercises: [
      { exercise: upperBody.chestPass, sets: 4, reps: 6 },
      { exercise: upperBody.kneelingPress, sets: 3, reps: 8 },
      { exercise: upperBody.pushUp, sets: 3, reps: 10 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.pallofPress, sets: 3, reps: 10 },
    ],
  },
  lowerBody: {
    name: 'Stable base',
    summary: 'Single-leg strength for setting on the move.',
    exercises: [
      { exercise: legs.frontSquat, sets: 4, reps: 6 },
      { exercise: legs.reverseLunge, sets: 3, reps: 8 },
      { exercise: legs.singleLegDeadlift, sets: 3, reps: 8 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 2, reps: 12 },
    ],
  },
  speed: {
    name: 'Beat the ball',
    summary: 'Get to the net early and arrive stopped.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: speed.setterRelease, sets: 4, reps: 3 },
      { exercise: speed.turnAndSprint, sets: 3, reps: 2 },
      { exercise: speed.starDrill, sets: 3, reps: 1 },
      { exercise: speed.sprintToStop, sets: 3, reps: 2 },
    ],
  },
};
