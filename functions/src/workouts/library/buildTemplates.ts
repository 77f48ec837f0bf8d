import {
  AGE_BANDS,
  POSITIONS_BY_SPORT,
  SPORTS,
  type AgeBand,
  type Position,
  type Sport,
} from '@/logic/profile';
import type { WorkoutFocus } from '@/logic/workout';

import type { WorkoutTemplate } from '../workoutTemplate';
import { adaptExercise } from './adaptExercise';
import type { LowLoadSessions, PositionSessions } from './definitions';
import { LOW_LOAD_SESSIONS } from './lowLoadSessions';
import { CENTER_SESSIONS } from './positions/center';
import { LIBERO_SESSIONS } from './positions/libero';
import { MIDDLE_BLOCKER_SESSIONS } from './positions/middleBlocker';
import { OPPOSITE_SESSIONS } from './positions/opposite';
import { OUTSIDE_HITTER_SESSIONS } from './positions/outsideHitter';
import { POINT_GUARD_SESSIONS } from './positions/pointGuard';
import { POWER_FORWARD_SESSIONS } from './positions/powerForward';
import { SETTER_SESSIONS } from './positions/setter';
import { SHOOTING_GUARD_SESSIONS } from './positions/shootingGuard';
import { SMALL_FORWARD_SESSIONS } from './positions/smallForward';

const POSITION_SESSIONS: Record<Position, PositionSessions> = {
  setter: SETTER_SESSIONS,
  outside_hitter: OUTSIDE_HITTER_SESSIONS,
  opposite: OPPOSITE_SESSIONS,
  middle_blocker: MIDDLE_BLOCKER_SESSIONS,
  libero: LIBERO_SESSIONS,
  point_guard: POINT_GUARD_SESSIONS,
  shooting_guard: SHOOTING_GUARD_SESSIONS,
  small_forward: SMALL_FORWARD_SESSIONS,
  power_forward: POWER_FORWARD_SESSIONS,
  center: CENTER_SESSIONS,
};

interface ScheduleEntry {
  sessionKey: keyof PositionSessions | keyof LowLoadSessions;
  focus: WorkoutFocus;
  trainingDayCounts: number[];
}

/** The sessions in their order within a week. Every day after the fourth adds a low-load one. */
const WEEK_SCHEDULE: ScheduleEntry[] = [
  { sessionKey: 'fullBody', focus: 'jump', trainingDayCounts: [1] },
  { sessionKey: 'jump', focus: 'jump', trainingDayCounts: [2, 3, 4, 5, 6, 7] },
  { sessionKey: 'upperBody', focus: 'strength', trainingDayCounts: [4, 5, 6, 7] },
  { sessionKey: 'lowerBody', focus: 'strength', trainingDayCounts: [2, 3, 4, 5, 6, 7] },
  { sessionKey: 'mobility', focus: 'recovery', trainingDayCounts: [5, 6, 7] },
  { sessionKey: 'speed', focus: 'speed', trainingDayCounts: [3, 4, 5, 6, 7] },
  { sessionKey: 'jointCare', focus: 'recovery', trainingDayCounts: [6, 7] },
  { sessionKey: 'activeRest', focus: 'recovery', trainingDayCounts: [7] },
];

function buildWeekTemplates(sport: Sport, position: Position, ageBand: AgeBand): WorkoutTemplate[] {
  const sessions = { ...POSITION_SESSIONS[position], ...LOW_LOAD_SESSIONS[sport] };
  return WEEK_SCHEDULE.map(({ sessionKey, focus, trainingDayCounts }, sessionIndex) => {
    const { name, summary, exercises } = sessions[sessionKey];
    return {
      id: `${position}-${ageBand.replace('+', '-plus')}-${sessionKey}`,
      sport,
      position,
      ageBand,
      trainingDayCounts,
      order: sessionIndex,
      name,
      focus,
      summary,
      exercises: exercises.map((prescription, order) => ({
        ...adaptExercise(prescription, ageBand),
        order,
      })),
    };
  });
}

/** Returns every document of the `workoutTemplates` collection. */
export function buildTemplates(): WorkoutTemplate[] {
  return SPORTS.flatMap((sport) =>
    POSITIONS_BY_SPORT[sport].flatMap((position) =>
      AGE_BANDS.flatMap((ageBand) => buildWeekTemplates(sport, position, ageBand)),
    ),
  );
}
