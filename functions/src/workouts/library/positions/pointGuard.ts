import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const POINT_GUARD_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Point guard essentials',
    summary: 'First step, one-foot finishes and single-leg strength in one session.',
    exercises: [
      { exercise: speed.fallingStart, sets: 3, reps: 3 },
      { exercise: jumps.layupJump, sets: 3, reps: 3 },
      { exercise: legs.bulgarianSplitSquat, sets: 3, reps: 6 },
      { exercise: legs.singleLegDeadlift, sets: 3, reps: 8 },
      { exercise: upperBody.pushUp, sets: 3, reps: 10 },
      { exercise: upperBody.pallofPress, sets: 2, reps: 10 },
    ],
  },
  jump: {
    name: 'One-foot finish',
    summary: 'Get up quickly off either leg at full speed.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.powerSkip, sets: 3, reps: 4 },
      { exercise: jumps.layupJump, sets: 4, reps: 3 },
      { exercise: jumps.singleLegHop, sets: 3, reps: 3 },
      { exercise: upperBody.deadBug, sets: 2, reps: 8 },
    ],
  },
  upperBody: {
    name: 'Protect the ball',
    summary: 'Hold your line through contact and pass with more snap.',
    exercises: [
      { exercise: upperBody.chestPass, sets: 3, reps: 6 },
      { exercise: upperBody.pushUp, sets: 3, reps: 12 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.rotationalThrow, sets: 3, reps: 5 },
      { exercise: upperBody.pallofPress, sets: 3, reps: 10 },
    ],
  },
  lowerBody: {
    name: 'Single-leg drive',
    summary: 'The strength to get low and push past a defender.',
    exercises: [
      { exercise: legs.bulgarianSplitSquat, sets: 4, reps: 6 },
      { exercise: legs.hipThrust, sets: 3, reps: 8 },
      { exercise: legs.lateralLunge, sets: 3, reps: 6 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 3, reps: 12 },
    ],
  },
  speed: {
    name: 'First step',
    summary: 'Start, stop and change direction before your defender does.',
    exercises: [
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: speed.fallingStart, sets: 4, reps: 3 },
      { exercise: speed.sprintToStop, sets: 3, reps: 2 },
      { exercise: speed.shuttleRun, sets: 3, reps: 1 },
      { exercise: speed.ballDrop, sets: 3, reps: 3 },
    ],
  },
};
