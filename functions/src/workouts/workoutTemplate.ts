import { z } from 'zod';

import {
  exerciseSchema,
  planCriteriaSchema,
  workoutFocusSchema,
  type PlanCriteria,
  type RecommendedWorkout,
} from '@/logic/workout';

export const TEMPLATE_COLLECTION_NAME = 'workoutTemplates';

export const workoutTemplateSchema = planCriteriaSchema.omit({ trainingDaysPerWeek: true }).extend({
  id: z.string(),
  /** The values of `trainingDaysPerWeek` whose plan includes this template. */
  trainingDayCounts: z.array(z.int()),
  order: z.int(),
  name: exerciseSchema.shape.name,
  focus: workoutFocusSchema,
  summary: z.string(),
  exercises: z.array(exerciseSchema).min(1),
});
export type WorkoutTemplate = z.infer<typeof workoutTemplateSchema>;

/** Returns a copy of each template that matches `criteria`, under an id that is stable across calls. */
export function buildPlan(
  templates: WorkoutTemplate[],
  criteria: PlanCriteria,
  userId: string,
): RecommendedWorkout[] {
  const matchingTemplates = templates.filter(
    ({ sport, position, ageBand, trainingDayCounts }) =>
      sport === criteria.sport &&
      position === criteria.position &&
      ageBand === criteria.ageBand &&
      trainingDayCounts.includes(criteria.trainingDaysPerWeek),
  );
  if (matchingTemplates.length !== criteria.trainingDaysPerWeek) {
    throw new Error(
      `${matchingTemplates.length} templates match criteria ${JSON.stringify(criteria)}; run "npm run load:templates"`,
    );
  }
  return matchingTemplates
    .sort((first, second) => first.order - second.order)
    .map(({ id, name, exercises, focus, summary }, dayIndex) => ({
      id: `recommended-${id}`,
      userId,
      name,
      source: 'recommended',
      exercises,
      recommendation: { criteria, dayNumber: dayIndex + 1, focus, summary },
      deleted: false,
    }));
}
