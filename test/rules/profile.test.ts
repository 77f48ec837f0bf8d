import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { format, parseISO, subYears } from 'date-fns';
import { deleteField, serverTimestamp } from 'firebase/firestore';

import { addDays, getLocalDate } from '@/logic/dates';
import { POSITIONS_BY_SPORT, SPORTS, STANDING_REACH_RANGE_CM } from '@/logic/profile';

import { createProfile, OWNER_ID, writeAsOwner, writeAsServer } from './rulesEnvironment';

const PROFILE_PATH = `users/${OWNER_ID}`;

/** The birth date of someone who turns 13 today in the time zone that is furthest ahead. */
function getLatestAllowedBirthDate() {
  const today = getLocalDate(Date.now(), 'Pacific/Kiritimati');
  return format(subYears(parseISO(today), 13), 'yyyy-MM-dd');
}

it('accepts a profile on the thirteenth birthday', async () => {
  await assertSucceeds(
    writeAsOwner(PROFILE_PATH, createProfile({ birthDate: getLatestAllowedBirthDate() })),
  );
});

it('denies a profile on the day before the thirteenth birthday', async () => {
  await assertFails(
    writeAsOwner(
      PROFILE_PATH,
      createProfile({ birthDate: addDays(getLatestAllowedBirthDate(), 1) }),
    ),
  );
});

it.each([
  { standingReachCm: null },
  { standingReachCm: STANDING_REACH_RANGE_CM.min },
  { standingReachCm: STANDING_REACH_RANGE_CM.max },
  { knowsJump: true, initialEstimateCm: null },
  { birthDate: '2004-02-29' },
  { birthDate: '2004-08-09' },
  ...SPORTS.flatMap((sport) => POSITIONS_BY_SPORT[sport].map((position) => ({ sport, position }))),
])('accepts a profile with %j', async (overrides) => {
  await assertSucceeds(writeAsOwner(PROFILE_PATH, createProfile(overrides)));
});

it.each([
  { isPro: true },
  { role: 'admin' },
  { id: 'other-id' },
  { createdAt: new Date(0) },
  { birthDate: '2003-02-29' },
  { birthDate: '12/04/2002' },
  { sport: 'tennis' },
  { position: 'center' },
  { standingReachCm: STANDING_REACH_RANGE_CM.min - 1 },
  { standingReachCm: STANDING_REACH_RANGE_CM.max + 1 },
  { standingReachCm: '230' },
  { trainingDaysPerWeek: 0 },
  { trainingDaysPerWeek: 8 },
  { knowsJump: 'yes' },
  { timeZone: '' },
])('denies a profile with %j', async (overrides) => {
  await assertFails(writeAsOwner(PROFILE_PATH, createProfile(overrides)));
});

it.each([
  ['changes createdAt', { createdAt: serverTimestamp() }],
  ['adds isPro', { isPro: true }],
  ['removes birthDate', { birthDate: deleteField() }],
  ['makes the user younger than 13', { birthDate: getLocalDate(Date.now(), 'UTC') }],
])('denies an update that %s', async (_description, changes) => {
  await writeAsServer(PROFILE_PATH, createProfile({ createdAt: new Date(0) }));

  await assertFails(writeAsOwner(PROFILE_PATH, changes, { merge: true }));
});
