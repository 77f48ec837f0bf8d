import { buildExercises, NEW_EXERCISE_INPUT, workoutFormSchema } from '../workoutForm';
import { createExercise } from './fixtures';

function parseExercise(overrides) {
  const exercises = [{ ...NEW_EXERCISE_INPUT, name: 'Back squat', ...overrides }];
  return workoutFormSchema.safeParse({ name: 'Leg power', exercises });
}

describe('workoutFormSchema', () => {
  it.each([
    ['loadKg', '42,5', 42.5],
    ['loadKg', ' 42.5 ', 42.5],
    ['loadKg', '', 0],
    ['restS', '', 0],
    ['sets', '03', 3],
    ['name', '  Back   squat ', 'Back squat'],
  ])('reads %s "%s" as %p', (fieldName, text, expectedValue) => {
    expect(parseExercise({ [fieldName]: text }).data.exercises[0][fieldName]).toBe(expectedValue);
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(61)],
    ['sets', '0'],
    ['sets', '21'],
    ['sets', '2,5'],
    ['reps', ''],
    ['loadKg', '-5'],
    ['loadKg', '1e2'],
    ['restS', '1:30'],
  ])('reports one error at %s for "%s"', (fieldName, text) => {
    expect(parseExercise({ [fieldName]: text }).error.issues).toMatchObject([
      { path: ['exercises', 0, fieldName] },
    ]);
  });
});

describe('buildExercises', () => {
  const formExercise = { name: 'Back squat', sets: 2, reps: 8, loadKg: 40, restS: 90 };

  it('sets targetChangedAt when the load changes', () => {
    const [exercise] = buildExercises([{ ...formExercise, loadKg: 50 }], [createExercise()], 2000);
    expect(exercise.targetChangedAt).toBe(2000);
  });

  it('keeps targetChangedAt when only the rest changes', () => {
    const savedExercises = [createExercise({ targetChangedAt: 1000 })];
    const [exercise] = buildExercises([{ ...formExercise, restS: 60 }], savedExercises, 2000);
    expect(exercise).toMatchObject({ restS: 60, targetChangedAt: 1000 });
  });

  it('gives a new exercise no undefined field, which Firestore would refuse', () => {
    expect(buildExercises([formExercise], [], 2000)).toStrictEqual([{ ...formExercise, order: 0 }]);
  });
});
