import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const SMALL_FORWARD_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Small forward essentials',
    summary: 'Speed, both takeoffs and all-round strength in one session.',
    exercises: [
      { exercise: speed.sprint20, sets: 2, reps: 2 },
      { exercise: jumps.layupJump, sets: 3, reps: 3 },
      { exercise: jumps.standingJump, sets: 3, reps: 4 },
      { exercise: legs.trapBarDeadlift, sets: 3, reps: 5 },
      { exercise: upperBody.benchPress, sets: 3, reps: 8 },
      { exercise: upperBody.pullUp, sets: 3, reps: 5 },
    ],
  },
  jump: {
    name: 'Attack the rim',
    summary: 'Finish high off one foot or two.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.layupJump, sets: 4, reps: 3 },
      { exercise: jumps.depthJump, sets: 3, reps: 4 },
      { exercise: jumps.broadJump, sets: 3, reps: 3 },
      { exercise: upperBody.rotationalThrow, sets: 3, reps: 5 },
    ],
  },
  upperBody: {
    name: 'Finish through contact',
    summary: 'Stay on balance when you are bumped in the air.',
    exercises: [
      { exercise: upperBody.chestPass, sets: 3, reps: 6 },
      { exercise: upperBody.benchPress, sets: 4, reps: 6 },
      { exercise: upperBody.pullUp, sets: 3, reps: 6 },
      { exercise: upperBody.farmerCarry, sets: 3, reps: 2 },
      { exercise: upperBody.sidePlankLift, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'All-round strength',
    summary: 'Strong enough for the post, light enough for the wing.',
    exercises: [
      { exercise: legs.trapBarDeadlift, sets: 4, reps: 5 },
      { exercise: legs.stepUp, sets: 3, reps: 6 },
      { exercise: legs.lateralLunge, sets: 3, reps: 6 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: legs.nordicCurl, sets: 2, reps: 4 },
    ],
  },
  speed: {
    name: 'Run the wing',
    summary: 'Lead the break and recover to any shooter.',
    exercises: [
      { exercise: jumps.powerSkip, sets: 3, reps: 4 },
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: speed.sprint20, sets: 3, reps: 2 },
      { exercise: speed.closeout, sets: 3, reps: 3 },
      { exercise: speed.shuttleRun, sets: 3, reps: 1 },
    ],
  },
};
