import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const CENTER_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Center essentials',
    summary: 'Standing power and post strength in one session.',
    exercises: [
      { exercise: jumps.pauseSquatJump, sets: 3, reps: 4 },
      { exercise: jumps.dropStepJump, sets: 3, reps: 3 },
      { exercise: legs.trapBarDeadlift, sets: 4, reps: 5 },
      { exercise: upperBody.pushPress, sets: 3, reps: 6 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 2, reps: 12 },
    ],
  },
  jump: {
    name: 'Power in the paint',
    summary: 'Get high from a standstill, with few hard landings.',
    exercises: [
      { exercise: jumps.snapDown, sets: 2, reps: 5 },
      { exercise: jumps.pauseSquatJump, sets: 4, reps: 4 },
      { exercise: jumps.dropStepJump, sets: 3, reps: 3 },
      { exercise: jumps.boxJump, sets: 3, reps: 4 },
      { exercise: upperBody.ballSlam, sets: 3, reps: 6 },
    ],
  },
  upperBody: {
    name: 'Protect the rim',
    summary: 'Keep your arms vertical and your trunk firm through contact.',
    exercises: [
      { exercise: upperBody.pushPress, sets: 4, reps: 5 },
      { exercise: upperBody.benchPress, sets: 3, reps: 8 },
      { exercise: upperBody.dumbbellRow, sets: 4, reps: 8 },
      { exercise: upperBody.farmerCarry, sets: 3, reps: 2 },
      { exercise: upperBody.pallofPress, sets: 3, reps: 10 },
    ],
  },
  lowerBody: {
    name: 'Hold the post',
    summary: 'The strength to win your spot and keep it.',
    exercises: [
      { exercise: legs.trapBarDeadlift, sets: 4, reps: 5 },
      { exercise: legs.splitSquat, sets: 3, reps: 8 },
      { exercise: legs.hipThrust, sets: 3, reps: 8 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 3, reps: 12 },
    ],
  },
  speed: {
    name: 'Rim to rim',
    summary: 'Quick feet in the lane and an early start down the floor.',
    exercises: [
      { exercise: jumps.lineHop, sets: 2, reps: 10 },
      { exercise: jumps.reboundJump, sets: 3, reps: 4 },
      { exercise: speed.laneSlide, sets: 4, reps: 2 },
      { exercise: speed.turnAndSprint, sets: 3, reps: 2 },
      { exercise: speed.sprint20, sets: 2, reps: 2 },
    ],
  },
};
