import { createGoalFormSchema, suggestTargets } from '../goalForm';

const RECORD_VALUES = { standing: 42, approach: null, reach: null, sprint10: 1.9 };
const schema = createGoalFormSchema((metric) => RECORD_VALUES[metric]);

it.each(['42,5', ' 42.5 ', '42.46'])('parses the target "%s" as 42.5', (targetValue) => {
  expect(schema.parse({ metric: 'standing', targetValue }).targetValue).toBe(42.5);
});

it.each([
  ['standing', '', 'Enter a target from 5 cm to 150 cm.'],
  ['standing', 'high', 'Enter a target from 5 cm to 150 cm.'],
  ['reach', '50', 'Enter a target from 130 cm to 420 cm.'],
  ['sprint10', '0.5', 'Enter a target from 1.00 s to 5.00 s.'],
  ['standing', '42.04', 'Aim higher than your record of 42.0 cm.'],
  ['sprint10', '1.95', 'Aim faster than your record of 1.90 s.'],
])('rejects the %s target "%s"', (metric, targetValue, message) => {
  expect(schema.safeParse({ metric, targetValue }).error.issues).toMatchObject([
    { path: ['targetValue'], message },
  ]);
});

it.each([
  ['standing', 50.5, [52, 55, 60]],
  ['sprint10', 1.82, [1.8, 1.77, 1.72]],
  ['standing', 146, [148]],
] as const)('suggests %s targets beyond %d: %j', (metric, referenceValue, expectedValues) => {
  expect(suggestTargets(metric, referenceValue)).toEqual(expectedValues);
});
