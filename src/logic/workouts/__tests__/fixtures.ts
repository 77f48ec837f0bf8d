export function createExercise(overrides = {}) {
  return { name: 'Back squat', sets: 2, reps: 8, loadKg: 40, restS: 90, order: 0, ...overrides };
}

export function createWorkout(exercises = [createExercise()]) {
  return {
    id: 'workout',
    userId: 'user',
    name: 'Leg power',
    source: 'user',
    exercises,
    deleted: false,
  };
}

export function createSet(overrides = {}) {
  return { exerciseIndex: 0, reps: 8, loadKg: 40, done: true, ...overrides };
}

export function createLog(overrides = {}) {
  return {
    id: 'log',
    userId: 'user',
    workoutId: 'workout',
    workoutName: 'Leg power',
    exerciseNames: ['Back squat'],
    performedAt: 1000,
    localDate: '2027-01-06',
    sets: [createSet({ loadKg: 45 }), createSet({ reps: 6, loadKg: 47.5 })],
    deleted: false,
    ...overrides,
  };
}
