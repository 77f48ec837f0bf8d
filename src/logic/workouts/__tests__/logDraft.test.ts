import {
  buildLog,
  completeAllSets,
  createLogDraft,
  findInvalidSet,
  getDraftSets,
  replaceSets,
} from '../logDraft';
import { createExercise, createLog, createSet, createWorkout } from './fixtures';

const NOW = Date.parse('2027-01-07T23:30Z');
const NEXT_DAY = Date.parse('2027-01-08T09:00Z');

function createDraft() {
  return createLogDraft('log', createWorkout(), []);
}

function getInitialLoads(exercises, logs) {
  return getDraftSets(createLogDraft('log', createWorkout(exercises), logs)).map(
    ({ loadKg }) => loadKg,
  );
}

function updateSet(draft, setIndex, changes, timeZone = 'UTC') {
  const { sets } = draft.exercises[0];
  return replaceSets(
    draft,
    0,
    sets.with(setIndex, { ...sets[setIndex], ...changes }),
    NOW,
    timeZone,
  );
}

describe('createLogDraft', () => {
  it('starts from the workout without a log', () => {
    expect(getInitialLoads([createExercise()], [])).toEqual(['40', '40']);
  });

  it('starts each set from the reps and load of the last log', () => {
    const logs = [createLog({ sets: [createSet({ loadKg: 30 })] }), createLog()];
    expect(getDraftSets(createLogDraft('log', createWorkout(), logs))).toEqual([
      { reps: '8', loadKg: '45', done: false },
      { reps: '6', loadKg: '47.5', done: false },
    ]);
  });

  it('repeats the last logged set for a set that was added since', () => {
    expect(getInitialLoads([createExercise({ sets: 3 })], [createLog()])).toEqual([
      '45',
      '47.5',
      '47.5',
    ]);
  });

  it('follows an exercise that was moved', () => {
    const exercises = [createExercise({ name: 'Lunge', sets: 1, loadKg: 10 }), createExercise()];
    expect(getInitialLoads(exercises, [createLog()])).toEqual(['10', '45', '47.5']);
  });

  it('ignores a log in which the exercise was skipped', () => {
    const logs = [createLog(), createLog({ sets: [createSet({ loadKg: 0, done: false })] })];
    expect(getInitialLoads([createExercise()], logs)).toEqual(['45', '47.5']);
  });

  it('ignores the logs of other workouts', () => {
    expect(getInitialLoads([createExercise()], [createLog({ workoutId: 'other' })])).toEqual([
      '40',
      '40',
    ]);
  });

  it('prefers a target that was edited after the last log', () => {
    const exercise = createExercise({ loadKg: 60, targetChangedAt: 2000 });
    expect(getInitialLoads([exercise], [createLog({ performedAt: 1000 })])).toEqual(['60', '60']);
  });
});

describe('replaceSets', () => {
  const restingDraft = updateSet(createDraft(), 0, { done: true });

  it('starts the rest when a set is ticked', () => {
    expect(restingDraft.restEndsAt).toBe(NOW + 90_000);
  });

  it('keeps the rest when a load is edited', () => {
    expect(updateSet(restingDraft, 1, { loadKg: '50' }).restEndsAt).toBe(NOW + 90_000);
  });

  it('ends the rest when the tick is cleared', () => {
    expect(updateSet(restingDraft, 0, { done: false }).restEndsAt).toBeNull();
  });

  it('starts no rest after the last set', () => {
    expect(updateSet(restingDraft, 1, { done: true }).restEndsAt).toBeNull();
  });
});

describe('findInvalidSet', () => {
  it('locates a negative load', () => {
    expect(findInvalidSet(updateSet(createDraft(), 1, { loadKg: '-5' }))).toEqual({
      exerciseName: 'Back squat',
      setIndex: 1,
    });
  });
});

describe('buildLog', () => {
  it('parses typed values and keeps skipped sets', () => {
    const draft = updateSet(createDraft(), 0, { loadKg: ' 42,5', done: true });
    expect(buildLog(draft, 'user').sets).toEqual([
      createSet({ loadKg: 42.5 }),
      createSet({ done: false }),
    ]);
  });

  it('dates the log in the time zone of the last tick', () => {
    const draft = updateSet(createDraft(), 0, { done: true }, 'Asia/Tokyo');
    expect(buildLog(draft, 'user')).toMatchObject({ performedAt: NOW, localDate: '2027-01-08' });
  });

  it('keeps the date of a draft that is completed a day late', () => {
    const draft = completeAllSets(updateSet(createDraft(), 0, { done: true }), NEXT_DAY, 'UTC');
    expect(buildLog(draft, 'user').localDate).toBe('2027-01-07');
  });
});
