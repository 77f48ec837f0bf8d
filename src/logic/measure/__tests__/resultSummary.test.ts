import { exceedsReviewThreshold, formatClearance, formatComparison } from '../resultSummary';

function createResult(overrides) {
  return {
    flightTimeS: null,
    valueCm: null,
    sprintTimeS: null,
    standingReachCm: null,
    ...overrides,
  };
}

describe('exceedsReviewThreshold', () => {
  it.each([
    [30, false],
    [50, false],
    [50.1, true],
  ])('returns for %s cm against a record of 40 cm: %s', (valueCm, expected) => {
    const record = createResult({ valueCm: 40 });

    expect(exceedsReviewThreshold('standing', createResult({ valueCm }), record)).toBe(expected);
  });

  it.each([
    [3, false],
    [1.35, false],
    [1.34, true],
  ])('returns for %s s against a record of 1.8 s: %s', (sprintTimeS, expected) => {
    const record = createResult({ sprintTimeS: 1.8 });

    expect(exceedsReviewThreshold('sprint10', createResult({ sprintTimeS }), record)).toBe(
      expected,
    );
  });

  it('compares reach results by their jump height', () => {
    const record = createResult({ valueCm: 280, standingReachCm: 240 });
    const result = createResult({ valueCm: 291, standingReachCm: 240 });

    expect(exceedsReviewThreshold('reach', result, record)).toBe(true);
  });

  it('ignores a gain that comes from a higher standing reach', () => {
    const record = createResult({ valueCm: 280, standingReachCm: 240 });
    const result = createResult({ valueCm: 295, standingReachCm: 255 });

    expect(exceedsReviewThreshold('reach', result, record)).toBe(false);
  });
});

describe('formatComparison', () => {
  it.each([
    ['standing', 50.5, 49.2, '1.3 cm higher than'],
    ['standing', 48, 49.2, '1.2 cm lower than'],
    ['standing', 49.2, 49.2, 'Equal to'],
    ['sprint10', 1.76, 1.8, '0.04 s faster than'],
    ['sprint10', 1.9, 1.8, '0.10 s slower than'],
  ])('describes a %s value of %s against %s as "%s"', (metric, value, recordValue, expected) => {
    expect(formatComparison(metric, value, recordValue)).toBe(expected);
  });
});

describe('formatClearance', () => {
  it.each([
    [310.2, '5.2 cm above'],
    [305, 'Level'],
    [301, '4.0 cm below'],
  ])('describes %s cm against 305 cm as "%s"', (reachCm, expected) => {
    expect(formatClearance(reachCm, 305)).toBe(expected);
  });
});
