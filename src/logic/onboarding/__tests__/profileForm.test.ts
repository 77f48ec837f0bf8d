import {
  createProfileFormSchema,
  EMPTY_PROFILE_FORM_VALUES,
  toProfileFormValues,
} from '../profileForm';

const PROFILE = {
  birthDate: '2008-04-12',
  sport: 'volleyball',
  position: 'setter',
  trainingDaysPerWeek: 3,
  standingReachCm: 240,
  knowsJump: true,
  initialEstimateCm: null,
} as const;

function parseForm(overrides = {}) {
  return createProfileFormSchema('2027-01-07').safeParse({
    ...toProfileFormValues(PROFILE),
    ...overrides,
  });
}

function getErrorMessages(overrides) {
  return parseForm(overrides).error.issues.map(({ message }) => message);
}

it('parses an unchanged form to the same profile', () => {
  expect(parseForm().data).toEqual(PROFILE);
});

it('adds the initial estimate when the athlete does not know their jump', () => {
  expect(parseForm({ knowsJump: false }).data.initialEstimateCm).toBe(45);
});

it.each([
  ['242,5', 243],
  [' 242.4 ', 242],
  ['120', 120],
  ['320', 320],
  ['  ', null],
])('parses the standing reach "%s" as %s', (standingReachCm, expectedCm) => {
  expect(parseForm({ standingReachCm }).data.standingReachCm).toBe(expectedCm);
});

it.each(['2,42', '119', '321', 'tall'])('rejects the standing reach "%s"', (standingReachCm) => {
  expect(getErrorMessages({ standingReachCm })).toEqual([
    'Enter your reach in centimeters, from 120 to 320.',
  ]);
});

it('accepts the thirteenth birthday', () => {
  expect(parseForm({ birthDate: { day: '7', month: '1', year: '2014' } }).success).toBe(true);
});

it('rejects the day before the thirteenth birthday', () => {
  expect(getErrorMessages({ birthDate: { day: '8', month: '1', year: '2014' } })).toEqual([
    'Leapmark is for athletes aged 13 and over.',
  ]);
});

it('names each missing answer of an empty form', () => {
  expect(getErrorMessages(EMPTY_PROFILE_FORM_VALUES)).toEqual([
    'Enter the day, month and year.',
    'Choose your sport.',
    'Choose your position.',
    'Choose how many days you train.',
    'Choose one of the two answers.',
  ]);
});
