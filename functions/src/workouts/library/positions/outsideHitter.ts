import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as recovery from '../exercises/recovery';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const OUTSIDE_HITTER_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Outside hitter essentials',
    summary: 'Approach height, leg strength and a durable shoulder in one session.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.approachJump, sets: 4, reps: 3 },
      { exercise: legs.backSquat, sets: 3, reps: 5 },
      { exercise: legs.romanianDeadlift, sets: 3, reps: 8 },
      { exercise: upperBody.pullUp, sets: 3, reps: 5 },
      { exercise: recovery.externalRotation, sets: 2, reps: 12 },
    ],
  },
  jump: {
    name: 'Approach power',
    summary: 'Turn run-up speed into height. Every jump is at full effort.',
    exercises: [
      { exercise: jumps.pogoHop, sets: 2, reps: 10 },
      { exercise: jumps.approachJump, sets: 4, reps: 4 },
      { exercise: jumps.depthJump, sets: 3, reps: 4 },
      { exercise: jumps.broadJump, sets: 3, reps: 3 },
      { exercise: upperBody.ballSlam, sets: 3, reps: 6 },
    ],
  },
  upperBody: {
    name: 'Arm swing',
    summary: 'A faster swing, with the back strength to slow it down again.',
    exercises: [
      { exercise: upperBody.rotationalThrow, sets: 3, reps: 5 },
      { exercise: upperBody.pullUp, sets: 4, reps: 5 },
      { exercise: upperBody.benchPress, sets: 3, reps: 8 },
      { exercise: recovery.externalRotation, sets: 3, reps: 12 },
      { exercise: upperBody.sidePlankLift, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'Takeoff strength',
    summary: 'The leg strength behind a high jump in the fifth set.',
    exercises: [
      { exercise: legs.backSquat, sets: 4, reps: 5 },
      { exercise: legs.romanianDeadlift, sets: 3, reps: 8 },
      { exercise: legs.lateralLunge, sets: 3, reps: 6 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 3, reps: 12 },
    ],
  },
  speed: {
    name: 'Pass to attack',
    summary: 'Get from serve receive into your approach sooner.',
    exercises: [
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: jumps.powerSkip, sets: 3, reps: 4 },
      { exercise: speed.netTransition, sets: 4, reps: 3 },
      { exercise: speed.lateralShuffle, sets: 3, reps: 2 },
      { exercise: speed.sprint10, sets: 3, reps: 2 },
    ],
  },
};
