import { calculateInitialEstimateCm } from '../initialEstimate';

function calculateEstimate(overrides) {
  return calculateInitialEstimateCm(
    { sport: 'volleyball', birthDate: '2009-01-07', trainingDaysPerWeek: 3, ...overrides },
    '2027-01-07',
  );
}

it.each([
  ['volleyball', 13, 36],
  ['volleyball', 15, 36],
  ['volleyball', 16, 45],
  ['volleyball', 20, 45],
  ['volleyball', 21, 47],
  ['volleyball', 30, 47],
  ['volleyball', 31, 42],
  ['basketball', 13, 35],
  ['basketball', 16, 44],
  ['basketball', 21, 46],
  ['basketball', 31, 41],
])('estimates %s at age %i with 3 training days as %i cm', (sport, ageYears, expectedCm) => {
  expect(calculateEstimate({ sport, birthDate: `${2027 - ageYears}-01-07` })).toBe(expectedCm);
});

it('keeps the younger age band until the birthday', () => {
  expect(calculateEstimate({ birthDate: '2011-01-08' })).toBe(36);
});

it.each([
  [1, 43],
  [7, 49],
])('estimates %i training days as %i cm', (trainingDaysPerWeek, expectedCm) => {
  expect(calculateEstimate({ trainingDaysPerWeek })).toBe(expectedCm);
});
