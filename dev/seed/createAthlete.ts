import { serverTimestamp } from 'firebase/firestore/lite';
import { v4 as createUuid } from 'uuid';

import { getLocalDate, getLocalMonth, MS_PER_DAY } from '@/logic/dates';
import type { Goal } from '@/logic/goal';
import type { Measurement } from '@/logic/measurement';
import type { Profile, ProfileFields } from '@/logic/profile';
import { deviceClock } from '@/services/clock';

import { writeDocuments, type DocumentEntry } from './adminFirestore';
import { createAccount, type Account } from './authAccounts';
import { buildMeasurements, type MeasurementSeed, type SeedContext } from './buildMeasurements';

const DEFAULT_STANDING_REACH_CM = 240;
const ACCOUNT_AGE_DAYS = 800;
const PRO_REMAINING_DAYS = 200;

const DEFAULT_PROFILE: ProfileFields = {
  birthDate: '2002-04-12',
  sport: 'volleyball',
  position: 'outside_hitter',
  standingReachCm: DEFAULT_STANDING_REACH_CM,
  trainingDaysPerWeek: 3,
  knowsJump: true,
  initialEstimateCm: null,
};

type GoalSeed = Pick<Goal, 'metric' | 'targetValue'> & Partial<Goal>;

export interface AthleteSeed {
  email?: string;
  isPro?: boolean;
  profile?: Partial<Profile>;
  measurements?: MeasurementSeed[];
  /** Oldest first. */
  goals?: GoalSeed[];
  /** Cards already made in the current month. */
  cardCount?: number;
}

export interface Athlete extends Account {
  measurements: Measurement[];
  goals: Goal[];
}

function buildGoals(seeds: GoalSeed[], { userId, now }: SeedContext): Goal[] {
  return seeds.map((seed, seedIndex) => ({
    id: createUuid(),
    userId,
    baselineValue: null,
    status: 'active',
    createdAt: now - (seeds.length - seedIndex) * MS_PER_DAY,
    achievedAt: null,
    ...seed,
  }));
}

function buildCardEntry({ userId, now, timeZone }: SeedContext): DocumentEntry {
  const id = createUuid();
  const localMonth = getLocalMonth(getLocalDate(now, timeZone));
  return [
    `users/${userId}/cards/${id}`,
    { id, userId, measurementId: id, localMonth, createdAt: new Date(now) },
  ];
}

/** Sets the user's Pro subscription to end at `expiresAt`. A past date makes it a lapsed one. */
export function writeEntitlement(userId: string, expiresAt: Date): Promise<void> {
  return writeDocuments([
    [`entitlements/${userId}`, { userId, isPro: true, plan: 'annual', expiresAt }],
  ]);
}

/** Creates an account with a profile and the data in `seed`, in the emulators. */
export async function createAthlete(seed: AthleteSeed = {}): Promise<Athlete> {
  const account = await createAccount(seed.email);
  const { userId, email } = account;
  const now = Date.now();
  const profile: Profile = {
    ...DEFAULT_PROFILE,
    id: userId,
    email,
    timeZone: deviceClock.getTimeZone(),
    createdAt: now - ACCOUNT_AGE_DAYS * MS_PER_DAY,
    ...seed.profile,
  };
  const standingReachCm = profile.standingReachCm ?? DEFAULT_STANDING_REACH_CM;
  const context = { userId, now, timeZone: profile.timeZone, standingReachCm };
  const measurements = buildMeasurements(seed.measurements ?? [], context);
  const goals = buildGoals(seed.goals ?? [], context);

  await writeDocuments([
    [`users/${userId}`, { ...profile, createdAt: new Date(profile.createdAt) }],
    ...measurements.map((measurement): DocumentEntry => [
      `users/${userId}/measurements/${measurement.id}`,
      {
        ...measurement,
        measuredAt: new Date(measurement.measuredAt),
        updatedAt: serverTimestamp(),
      },
    ]),
    ...goals.map((goal): DocumentEntry => [
      `users/${userId}/goals/${goal.id}`,
      {
        ...goal,
        createdAt: new Date(goal.createdAt),
        achievedAt: goal.achievedAt === null ? null : new Date(goal.achievedAt),
      },
    ]),
    ...Array.from({ length: seed.cardCount ?? 0 }, () => buildCardEntry(context)),
  ]);
  if (seed.isPro) await writeEntitlement(userId, new Date(now + PRO_REMAINING_DAYS * MS_PER_DAY));
  return { ...account, measurements, goals };
}
