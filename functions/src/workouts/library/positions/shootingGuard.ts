import type { PositionSessions } from '../definitions';
import * as jumps from '../exercises/jumps';
import * as legs from '../exercises/legs';
import * as recovery from '../exercises/recovery';
import * as speed from '../exercises/speed';
import * as upperBody from '../exercises/upperBody';

export const SHOOTING_GUARD_SESSIONS: PositionSessions = {
  fullBody: {
    name: 'Shooting guard essentials',
    summary: 'Sharp stops, a quick rise and strong legs in one session.',
    exercises: [
      { exercise: speed.sprintToStop, sets: 3, reps: 2 },
      { exercise: jumps.jumpStop, sets: 4, reps: 4 },
      { exercise: legs.frontSquat, sets: 3, reps: 6 },
      { exercise: legs.reverseLunge, sets: 3, reps: 8 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: upperBody.deadBug, sets: 2, reps: 8 },
    ],
  },
  jump: {
    name: 'Stop and rise',
    summary: 'Go from a full run to a balanced jump shot.',
    exercises: [
      { exercise: jumps.lineHop, sets: 2, reps: 10 },
      { exercise: jumps.jumpStop, sets: 4, reps: 4 },
      { exercise: jumps.standingJump, sets: 3, reps: 4 },
      { exercise: jumps.layupJump, sets: 3, reps: 3 },
      { exercise: upperBody.sidePlankLift, sets: 2, reps: 8 },
    ],
  },
  upperBody: {
    name: 'Steady release',
    summary: 'Shoulders and a trunk that keep your form late in the game.',
    exercises: [
      { exercise: upperBody.kneelingPress, sets: 3, reps: 8 },
      { exercise: upperBody.pullUp, sets: 3, reps: 6 },
      { exercise: upperBody.pushUp, sets: 3, reps: 10 },
      { exercise: recovery.bandPullApart, sets: 2, reps: 15 },
      { exercise: upperBody.deadBug, sets: 3, reps: 8 },
    ],
  },
  lowerBody: {
    name: 'Braking strength',
    summary: 'Legs that absorb a hard stop and still lift you.',
    exercises: [
      { exercise: legs.frontSquat, sets: 4, reps: 6 },
      { exercise: legs.reverseLunge, sets: 3, reps: 8 },
      { exercise: legs.nordicCurl, sets: 2, reps: 4 },
      { exercise: upperBody.dumbbellRow, sets: 3, reps: 8 },
      { exercise: legs.calfRaise, sets: 3, reps: 12 },
    ],
  },
  speed: {
    name: 'Off the screen',
    summary: 'Lose your defender on the cut, and chase at the other end.',
    exercises: [
      { exercise: jumps.hurdleHop, sets: 3, reps: 5 },
      { exercise: speed.turnAndSprint, sets: 4, reps: 2 },
      { exercise: speed.sprintToStop, sets: 3, reps: 3 },
      { exercise: speed.closeout, sets: 3, reps: 3 },
      { exercise: speed.sprint20, sets: 2, reps: 2 },
    ],
  },
};
