// The library is written for ages 21-30. `adaptExercise` derives the other age bands.

export interface ExerciseDefinition {
  name: string;
  instructions: string;
  restS: number;
  /** A conservative total starting load. Absent for a body-weight exercise. */
  loadKg?: number;
  /** Present for a jump. */
  landingsPerRep?: number;
  /** Replaces this exercise for ages 13-15. */
  youthAlternative?: ExerciseDefinition;
  /** Replaces this exercise for ages 31 and over. */
  lowImpactAlternative?: ExerciseDefinition;
}

export interface Prescription {
  exercise: ExerciseDefinition;
  sets: number;
  reps: number;
}

export interface SessionDefinition {
  name: string;
  summary: string;
  exercises: Prescription[];
}

export type PositionSessions = Record<
  'fullBody' | 'jump' | 'upperBody' | 'lowerBody' | 'speed',
  SessionDefinition
>;

export type LowLoadSessions = Record<'mobility' | 'jointCare' | 'activeRest', SessionDefinition>;
