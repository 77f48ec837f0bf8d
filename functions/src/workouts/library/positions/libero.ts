import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as recovery from '../exercises/recovery';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const LIBERO_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Libero essentials',
    summary: 'Reactions, side-to-side power and a strong low stance in one session.',
    exercises: [
      { exercise: speed.ballDrop, sets: 3, reps: 4 },
      { exercise: jumps.skaterBound, sets: 3, reps: 4 },
      { exercise: legs.gobletSquat, sets: 3, reps: 10 },
      { exercise: legs.lateralLunge, sets: 3, reps: 8 },
      { exercise: upperBody.pushUp, sets: 3, reps: 8 },
      { exercise: upperBody.sidePlankLift, sets: 2, reps: 8 },
    ],
  },
  jump: {
    name: 'Side-to-side power',
    summary: 'Cover more floor with one push and stop on balance.',
    exercises: [
      { exercise: jumps.lineHop, sets: 2, reps: 10 },
      { exercise: jumps.skaterBound, sets: 4, reps: 4 },
      { exercise: jumps.singleLegHop, sets: 3, reps: 3 },
      { exercise: speed.lateralShuffle, sets: 3, reps: 2 },
      { exercise: upperBody.pallofPress, sets: 2, reps: 10 },
    ],
  },
  upperBody: {
    name: 'Steady platform',
    summary: 'A quiet platform, and arms that cushion a dive.',
    exercises: [
      { exercise: upperBody.pushUp, sets: 3, reps: 10 },
      { exercise: upperBody.invertedRow, sets: 3, reps: 10 },
      { exercise: upperBody.shoulderTap, sets: 3, reps: 8 },
      { exercise: recovery.bandPullApart, sets: 2, reps: 15 },
      { exercise: upperBody.deadBug, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'Low stance strength',
    summary: 'Stay low through a long rally and still move.',
    exercises: [
      { exercise: legs.gobletSquat, sets: 4, reps: 10 },
      { exercise: legs.lateralLunge, sets: 3, reps: 8 },
      { exercise: legs.singleLegDeadlift, sets: 3, reps: 8 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.sidePlankLift, sets: 2, reps: 8 },
    ],
  },
  speed: {
    name: 'Read and react',
    summary: 'Win the first step to tips and deflections.',
    exercises: [
      { exercise: speed.ballDrop, sets: 4, reps: 4 },
      { exercise: speed.floorStart, sets: 3, reps: 3 },
      { exercise: speed.starDrill, sets: 3, reps: 1 },
      { exercise: speed.turnAndSprint, sets: 3, reps: 2 },
      { exercise: speed.shuttleRun, sets: 3, reps: 1 },
    ],
  },
};
