import type { Sport } from '@/logic/profile';

import type { LowLoadSessions, SessionDefinition } from './definitions';
import * as legs from './exercises/legs';
import * as recovery from './exercises/recovery';

const VOLLEYBALL_MOBILITY: SessionDefinition = {
  name: 'Hips and upper back',
  summary: 'An easy day that frees up a low stance and a full arm swing.',
  exercises: [
    { exercise: recovery.catCow, sets: 2, reps: 8 },
    { exercise: recovery.hipSwitch, sets: 2, reps: 8 },
    { exercise: recovery.lungeReach, sets: 2, reps: 5 },
    { exercise: recovery.openBook, sets: 2, reps: 8 },
    { exercise: recovery.ankleRock, sets: 2, reps: 10 },
  ],
};

const VOLLEYBALL_JOINT_CARE: SessionDefinition = {
  name: 'Shoulder and knee care',
  summary: 'Light work for the joints that volleyball uses most.',
  exercises: [
    { exercise: recovery.externalRotation, sets: 2, reps: 12 },
    { exercise: recovery.wallSlide, sets: 2, reps: 10 },
    { exercise: recovery.bandPullApart, sets: 2, reps: 12 },
    { exercise: recovery.stepDown, sets: 2, reps: 8 },
    { exercise: recovery.balanceReach, sets: 2, reps: 5 },
  ],
};

const BASKETBALL_MOBILITY: SessionDefinition = {
  name: 'Hips and ankles',
  summary: 'An easy day that makes a low defensive stance more comfortable.',
  exercises: [
    { exercise: recovery.ankleRock, sets: 2, reps: 10 },
    { exercise: recovery.adductorRock, sets: 2, reps: 8 },
    { exercise: recovery.hipSwitch, sets: 2, reps: 8 },
    { exercise: recovery.lungeReach, sets: 2, reps: 5 },
    { exercise: recovery.catCow, sets: 2, reps: 8 },
  ],
};

const BASKETBALL_JOINT_CARE: SessionDefinition = {
  name: 'Ankle and knee care',
  summary: 'Light work for the joints that take every cut and landing.',
  exercises: [
    { exercise: recovery.balanceReach, sets: 2, reps: 5 },
    { exercise: recovery.toeRaise, sets: 2, reps: 15 },
    { exercise: legs.calfRaise, sets: 2, reps: 10 },
    { exercise: recovery.stepDown, sets: 2, reps: 8 },
    { exercise: legs.gluteBridge, sets: 2, reps: 12 },
  ],
};

const ACTIVE_REST: SessionDefinition = {
  name: 'Active rest',
  summary: 'Move gently and let the week sink in. Taking the day off is fine too.',
  exercises: [
    { exercise: recovery.easyCardio, sets: 2, reps: 1 },
    { exercise: recovery.lungeReach, sets: 1, reps: 5 },
    { exercise: recovery.openBook, sets: 1, reps: 8 },
    { exercise: recovery.slowBreathing, sets: 1, reps: 12 },
  ],
};

export const LOW_LOAD_SESSIONS: Record<Sport, LowLoadSessions> = {
  volleyball: {
    mobility: VOLLEYBALL_MOBILITY,
    jointCare: VOLLEYBALL_JOINT_CARE,
    activeRest: ACTIVE_REST,
  },
  basketball: {
    mobility: BASKETBALL_MOBILITY,
    jointCare: BASKETBALL_JOINT_CARE,
    activeRest: ACTIVE_REST,
  },
};
