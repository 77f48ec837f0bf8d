import { buildDailyHistory, buildHistory, TODAY } from '../../__tests__/buildHistory';
import { estimateGoalDate, getVisibleDailyBests } from '../goalEstimate';

function estimateJump(targetValue, history) {
  return estimateGoalDate({ metric: 'standing', targetValue }, history, TODAY);
}

function estimateSprint(targetValue, values) {
  return estimateGoalDate(
    { metric: 'sprint10', targetValue },
    buildDailyHistory(values, 'sprint10'),
    TODAY,
  );
}

describe('estimateGoalDate', () => {
  it('reaches 45 cm 3 days after daily bests of 40, 41 and 42 cm', () => {
    expect(estimateJump(45, buildDailyHistory([40, 41, 42]))).toEqual({
      type: 'date',
      date: '2027-01-10',
      remainingDayCount: 3,
      slopePerDay: 1,
    });
  });

  it('rounds a part of a day up', () => {
    expect(estimateJump(45.1, buildDailyHistory([40, 41, 42]))).toMatchObject({
      remainingDayCount: 4,
    });
  });

  it('adds no day for floating-point error', () => {
    expect(estimateJump(40.7, buildDailyHistory([40.1, 40.2, 40.3]))).toMatchObject({
      remainingDayCount: 4,
    });
  });

  it('uses only the best attempt of each date', () => {
    const history = buildHistory([
      [2, 40],
      [1, 30],
      [1, 41],
      [0, 42],
      [0, 20],
    ]);

    expect(estimateJump(45, history)).toMatchObject({ remainingDayCount: 3 });
  });

  it('regresses on calendar days and counts from today', () => {
    const history = buildHistory([
      [25, 40],
      [15, 41],
      [5, 42],
    ]);

    expect(estimateJump(45, history)).toMatchObject({ date: '2027-02-06' });
  });

  it('estimates a sprint goal from falling times', () => {
    expect(estimateSprint(1.8, [1.9, 1.88, 1.86])).toMatchObject({ date: '2027-01-10' });
  });

  it.each([
    ['flat', [40.1, 40.1, 40.1]],
    ['symmetric', [40.1, 43.7, 40.1]],
    ['worsening', [42, 41, 40]],
  ])('finds a jump goal not reachable with a %s trend', (_, values) => {
    expect(estimateJump(45, buildDailyHistory(values)).type).toBe('not_reachable');
  });

  it.each([
    ['flat', [1.9, 1.9, 1.9]],
    ['worsening', [1.86, 1.88, 1.9]],
  ])('finds a sprint goal not reachable with a %s trend', (_, values) => {
    expect(estimateSprint(1.8, values).type).toBe('not_reachable');
  });

  it.each([
    [[], 3],
    [[40], 2],
    [[40, 41], 1],
  ])('reports that daily bests %j lack %i dates', (values, missingDayCount) => {
    expect(estimateJump(45, buildDailyHistory(values))).toEqual({
      type: 'not_enough_data',
      missingDayCount,
    });
  });

  it.each([
    [59, 'date'],
    [60, 'not_enough_data'],
  ])('with the third date %i days ago returns type "%s"', (daysAgo, expectedType) => {
    const history = buildHistory([
      [daysAgo, 40],
      [1, 41],
      [0, 42],
    ]);

    expect(estimateJump(45, history).type).toBe(expectedType);
  });

  it.each([
    [113.2, 'date'],
    [113.3, 'over_two_years'],
  ])('at 0.1 cm a day from 40.2 cm to %d cm returns type "%s"', (targetValue, expectedType) => {
    expect(estimateJump(targetValue, buildDailyHistory([40, 40.1, 40.2])).type).toBe(expectedType);
  });

  it('returns today for a target that the latest daily best has reached', () => {
    expect(estimateJump(41, buildDailyHistory([40, 41, 42]))).toMatchObject({ date: TODAY });
  });
});

describe('getVisibleDailyBests', () => {
  function getVisibleValues(entries, isPro) {
    return getVisibleDailyBests(buildHistory(entries), TODAY, isPro).map(({ value }) => value);
  }

  it.each([
    [true, [40, 41]],
    [false, [41]],
  ])('with isPro %s returns %j', (isPro, expectedValues) => {
    expect(
      getVisibleValues(
        [
          [7, 40],
          [6, 41],
        ],
        isPro,
      ),
    ).toEqual(expectedValues);
  });

  it('keeps the latest daily best when it is older than the free window', () => {
    expect(
      getVisibleValues(
        [
          [20, 40],
          [10, 41],
        ],
        false,
      ),
    ).toEqual([41]);
  });
});
