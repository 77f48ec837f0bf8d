import { matchExerciseNames, suggestExerciseNames } from '../exerciseNames';
import { createExercise, createWorkout } from './fixtures';

describe('matchExerciseNames', () => {
  it('ignores letter case, spaces and hyphens', () => {
    expect(matchExerciseNames(['pull up'], ['Squat', 'Pull-Up'])).toEqual([1]);
  });

  it('matches the occurrences of a repeated name in order', () => {
    expect(matchExerciseNames(['Squat', 'Squat', 'Squat'], ['Squat', 'Row', 'Squat'])).toEqual([
      0, 2, -1,
    ]);
  });
});

describe('suggestExerciseNames', () => {
  it('lists the names in the workouts before common ones', () => {
    const workouts = [createWorkout([createExercise({ name: 'Seated calf press' })])];
    expect(suggestExerciseNames('CALF', workouts)).toEqual(['Seated calf press', 'Calf raise']);
  });

  it('omits the name that is already typed', () => {
    expect(suggestExerciseNames('split squat', [])).toEqual(['Bulgarian split squat']);
  });
});
