import { explainEstimate, formatEstimateSummary } from '../estimateText';

const TODAY = '2027-01-07';
const DATE_ESTIMATE = {
  type: 'date',
  date: '2027-01-10',
  remainingDayCount: 3,
  slopePerDay: 1,
} as const;

it.each([
  [DATE_ESTIMATE, 'On pace for 10 January'],
  [{ ...DATE_ESTIMATE, date: '2028-01-10' }, 'On pace for 10 January 2028'],
  [{ type: 'over_two_years', slopePerDay: 0.001 }, 'More than 2 years at this pace'],
  [{ type: 'not_reachable', slopePerDay: 0 }, 'At current pace, not reachable'],
  [{ type: 'not_enough_data', missingDayCount: 1 }, 'Not enough data: measure on 1 more day'],
  [{ type: 'not_enough_data', missingDayCount: 3 }, 'Not enough data: measure on 3 days'],
] as const)('summarizes %j as "%s"', (estimate, expectedText) => {
  expect(formatEstimateSummary(estimate, TODAY)).toBe(expectedText);
});

it.each([
  ['standing', 0.1, 'by 0.7 cm a week'],
  ['sprint10', -0.01, 'by 0.07 s a week'],
  ['sprint10', -0.0001, 'by less than 0.01 s a week'],
] as const)('explains a %s slope of %d as "%s"', (metric, slopePerDay, expectedText) => {
  const { detail } = explainEstimate({ ...DATE_ESTIMATE, slopePerDay }, metric, TODAY);

  expect(detail).toContain(expectedText);
});
