import { cross, max, sum } from 'd3-array';

import { documentIdSchema } from '@/logic/documentId';
import { AGE_BANDS, POSITIONS_BY_SPORT, SPORTS } from '@/logic/profile';

import { buildTemplates } from '../library/buildTemplates';
import * as jumps from '../library/exercises/jumps';
import { buildPlan, workoutTemplateSchema } from '../workoutTemplate';

const LANDINGS_PER_REP = new Map(
  Object.values(jumps).map(({ name, landingsPerRep }) => [name, landingsPerRep]),
);
const ROLES = SPORTS.flatMap((sport) =>
  POSITIONS_BY_SPORT[sport].map((position) => ({ sport, position })),
);
const TRAINING_DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];

const templates = buildTemplates();
const plans = cross(ROLES, AGE_BANDS, TRAINING_DAY_COUNTS).map(
  ([role, ageBand, trainingDaysPerWeek]) => {
    const criteria = { ...role, ageBand, trainingDaysPerWeek };
    return { criteria, workouts: buildPlan(templates, criteria, 'user') };
  },
);

function countLandings({ exercises }) {
  return sum(exercises, ({ name, sets, reps }) => sets * reps * (LANDINGS_PER_REP.get(name) ?? 0));
}

function getExerciseNames(workouts) {
  return workouts.flatMap(({ exercises }) => exercises.map(({ name }) => name));
}

it('has one workout per training day for all 280 profiles', () => {
  const completePlans = plans.filter(
    ({ criteria, workouts }) => workouts.length === criteria.trainingDaysPerWeek,
  );
  expect(completePlans).toHaveLength(280);
});

it('has only templates that the server can parse', () => {
  expect(
    templates.filter((template) => !workoutTemplateSchema.safeParse(template).success),
  ).toEqual([]);
});

it('has a unique, valid id for each template', () => {
  expect(new Set(templates.map(({ id }) => documentIdSchema.parse(id))).size).toBe(
    templates.length,
  );
});

it('repeats no exercise within a workout', () => {
  const repeatingTemplates = templates.filter(
    (template) => new Set(getExerciseNames([template])).size < template.exercises.length,
  );
  expect(repeatingTemplates.map(({ id }) => id)).toEqual([]);
});

it('counts landings for every exercise that is named as a jump', () => {
  const jumpNames = getExerciseNames(templates).filter((name) =>
    /\b(jump|hop|bound|skip)\b/i.test(name),
  );
  expect(jumpNames.filter((name) => !LANDINGS_PER_REP.get(name))).toEqual([]);
});

it('makes every training day after the fourth a low-load day', () => {
  for (const { criteria, workouts } of plans) {
    const lowLoadWorkouts = workouts.filter(
      ({ recommendation }) => recommendation.focus === 'recovery',
    );
    expect(lowLoadWorkouts).toHaveLength(Math.max(criteria.trainingDaysPerWeek - 4, 0));
  }
});

it('has no load and no jump on a low-load day', () => {
  const exercises = templates
    .filter(({ focus }) => focus === 'recovery')
    .flatMap((template) => template.exercises);
  expect(exercises.filter(({ name, loadKg }) => loadKg > 0 || LANDINGS_PER_REP.has(name))).toEqual(
    [],
  );
});

it('names the deployment command when templates are missing', () => {
  expect(() => buildPlan([], plans[0].criteria, 'user')).toThrow('npm run load:templates');
});

describe.each([
  { ageBand: '13-15', maxSetCount: 3, maxLoadKg: 6, maxLandingCount: 60 },
  { ageBand: '16-20', maxSetCount: 4, maxLoadKg: 40, maxLandingCount: 100 },
  { ageBand: '21-30', maxSetCount: 4, maxLoadKg: 50, maxLandingCount: 100 },
  { ageBand: '31+', maxSetCount: 4, maxLoadKg: 45, maxLandingCount: 60 },
])('every plan for ages $ageBand', ({ ageBand, maxSetCount, maxLoadKg, maxLandingCount }) => {
  const agePlans = plans.filter(({ criteria }) => criteria.ageBand === ageBand);
  const workouts = agePlans.flatMap((plan) => plan.workouts);
  const exercises = workouts.flatMap((workout) => workout.exercises);

  it(`has 1 to ${maxSetCount} sets per exercise`, () => {
    expect(exercises.filter(({ sets }) => sets < 1 || sets > maxSetCount)).toEqual([]);
  });

  it(`has no load above ${maxLoadKg} kg`, () => {
    expect(exercises.filter(({ loadKg }) => loadKg > maxLoadKg)).toEqual([]);
  });

  it(`has at most ${maxLandingCount} landings per workout`, () => {
    expect(max(workouts, countLandings)).toBeLessThanOrEqual(maxLandingCount);
  });

  it('has jump training once or twice a week', () => {
    const jumpDayCounts = agePlans.map(
      (plan) => plan.workouts.filter((workout) => countLandings(workout) > 0).length,
    );
    expect(new Set(jumpDayCounts)).toEqual(new Set([1, 2]));
  });

  it('differs in at least half of its training exercises between libero, middle blocker, point guard and center', () => {
    const positions = ['libero', 'middle_blocker', 'point_guard', 'center'];
    const positionPlans = agePlans.filter(({ criteria }) => positions.includes(criteria.position));
    for (const [first, second] of cross(positionPlans, positionPlans)) {
      if (first === second || first.workouts.length !== second.workouts.length) continue;
      const names = getExerciseNames(
        first.workouts.filter(({ recommendation }) => recommendation.focus !== 'recovery'),
      );
      const distinctNames = names.filter(
        (name) => !getExerciseNames(second.workouts).includes(name),
      );
      expect(distinctNames.length / names.length).toBeGreaterThanOrEqual(0.5);
    }
  });
});
