import type { LocalDate } from '../dates';
import { calculateAgeYears, getAgeBand, type ProfileFields } from '../profile';
import { getWeekDates } from '../streak';
import type { PlanCriteria, RecommendedWorkout, Workout, WorkoutLog } from '../workout';

export function getPlanCriteria(profile: ProfileFields, today: LocalDate): PlanCriteria {
  const { sport, position, trainingDaysPerWeek, birthDate } = profile;
  const ageBand = getAgeBand(calculateAgeYears(birthDate, today));
  return { sport, position, trainingDaysPerWeek, ageBand };
}

/** Returns equal strings for criteria that select the same plan. */
export function getPlanKey({
  sport,
  position,
  ageBand,
  trainingDaysPerWeek,
}: PlanCriteria): string {
  return [sport, position, ageBand, trainingDaysPerWeek].join('/');
}

/** Returns the recommended workouts in their order within the week. */
export function selectRecommendedWorkouts(workouts: Workout[]): RecommendedWorkout[] {
  return workouts
    .filter((workout): workout is RecommendedWorkout => workout.recommendation !== undefined)
    .sort((first, second) => first.recommendation.dayNumber - second.recommendation.dayNumber);
}

export function selectWorkoutsDoneThisWeek(
  workouts: Workout[],
  logs: WorkoutLog[],
  today: LocalDate,
): Workout[] {
  const weekDates = getWeekDates(today);
  const weekLogs = logs.filter(({ localDate }) => weekDates.includes(localDate));
  return workouts.filter(({ id }) => weekLogs.some(({ workoutId }) => workoutId === id));
}

export function isWorkoutLocked(workout: Workout, isPro: boolean): boolean {
  return workout.source === 'recommended' && !isPro;
}
