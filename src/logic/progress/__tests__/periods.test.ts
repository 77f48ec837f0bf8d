import { buildHistory, TODAY } from '../../__tests__/buildHistory';
import { getPeriodStart, isPeriodLocked, PERIODS, selectPeriodMeasurements } from '../periods';

function selectValues(entries, period) {
  return selectPeriodMeasurements(buildHistory(entries), period, TODAY).map(
    ({ valueCm }) => valueCm,
  );
}

it.each([
  ['7d', 7],
  ['30d', 30],
  ['90d', 90],
  ['1y', 365],
])('limits %s to exactly %d dates', (period, dayCount) => {
  expect(
    selectValues(
      [
        [dayCount, 40],
        [dayCount - 1, 41],
        [0, 42],
      ],
      period,
    ),
  ).toEqual([41, 42]);
});

it('keeps every measurement for all', () => {
  expect(
    selectValues(
      [
        [4000, 40],
        [0, 42],
      ],
      'all',
    ),
  ).toEqual([40, 42]);
});

it('keeps a measurement dated after today', () => {
  expect(selectValues([[-1, 40]], '7d')).toEqual([40]);
});

it.each([
  ['7d', '2027-03-15', '2027-03-09'],
  ['7d', '2027-11-08', '2027-11-02'],
])('counts %s back from %s in dates across a daylight saving change', (period, today, expected) => {
  expect(getPeriodStart(period, today)).toBe(expected);
});

it.each([
  ['7d', '2028-03-01', '2028-02-24'],
  ['1y', '2028-02-29', '2027-03-01'],
  ['1y', '2028-03-01', '2027-03-02'],
  ['1y', '2029-02-28', '2028-02-29'],
])('counts the leap day in %s back from %s', (period, today, expected) => {
  expect(getPeriodStart(period, today)).toBe(expected);
});

it('leaves only 7 days unlocked on the free plan', () => {
  expect(PERIODS.filter((period) => !isPeriodLocked(period, false))).toEqual(['7d']);
});

it('locks no period for Pro', () => {
  expect(PERIODS.filter((period) => isPeriodLocked(period, true))).toEqual([]);
});
