import type { Exercise } from '@/logic/workout';

export interface WorkoutSeed {
  name: string;
  exercises: Omit<Exercise, 'order'>[];
}

export const LEG_POWER: WorkoutSeed = {
  name: 'Leg power',
  exercises: [
    { name: 'Back squat', sets: 3, reps: 8, loadKg: 40, restS: 90 },
    { name: 'Split squat', sets: 3, reps: 6, loadKg: 20, restS: 60 },
  ],
};

export const SAMPLE_WORKOUTS: WorkoutSeed[] = [
  LEG_POWER,
  {
    name: 'Upper body and core',
    exercises: [
      { name: 'Push press', sets: 3, reps: 6, loadKg: 30, restS: 90 },
      { name: 'Pull-up', sets: 3, reps: 6, loadKg: 0, restS: 90 },
      { name: 'Dumbbell row', sets: 3, reps: 10, loadKg: 16, restS: 60 },
      { name: 'Dead bug', sets: 2, reps: 12, loadKg: 0, restS: 45 },
    ],
  },
  {
    name: 'Jump day',
    exercises: [
      { name: 'Pogo hop', sets: 2, reps: 12, loadKg: 0, restS: 60 },
      { name: 'Box jump', sets: 4, reps: 4, loadKg: 0, restS: 90 },
      { name: 'Approach jump', sets: 4, reps: 3, loadKg: 0, restS: 120 },
    ],
  },
];
