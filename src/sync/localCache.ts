import { z } from 'zod';

import { fetchCards } from '@/firebase/cards';
import { fetchChanges, type IncrementalCollectionName } from '@/firebase/changes';
import type { FirebaseClient } from '@/firebase/client';
import { fetchEntitlement } from '@/firebase/entitlements';
import { fetchGoals } from '@/firebase/goals';
import { fetchProfile } from '@/firebase/profiles';
import { cardSchema, type CardDocument } from '@/logic/card';
import { getLocalDate, getLocalMonth } from '@/logic/dates';
import { entitlementSchema, type Entitlement } from '@/logic/entitlement';
import { goalSchema, type Goal } from '@/logic/goal';
import { measurementSchema, type Measurement } from '@/logic/measurement';
import { profileSchema, type Profile } from '@/logic/profile';
import { workoutLogSchema, workoutSchema, type Workout, type WorkoutLog } from '@/logic/workout';
import type { Clock } from '@/services/clock';

import { CollectionCache } from './CollectionCache';
import { assertAccountExists } from './deletedAccounts';
import type { UserStorage } from './UserStorage';
import { ValueCache } from './ValueCache';

/** The device's copy of one user's server data. */
export interface LocalCache {
  profile: ValueCache<Profile | null>;
  entitlement: ValueCache<Entitlement | null>;
  goals: ValueCache<Goal[]>;
  cards: ValueCache<CardDocument[]>;
  measurements: CollectionCache<Measurement>;
  workouts: CollectionCache<Workout>;
  workoutLogs: CollectionCache<WorkoutLog>;
}
export type CacheName = keyof LocalCache;

export const CACHE_NAMES: readonly CacheName[] = [
  'profile',
  'entitlement',
  'goals',
  'cards',
  'measurements',
  'workouts',
  'workoutLogs',
];

/** A stored "no profile" loads as unknown: setup may have been completed since, on any device. */
const storedProfileSchema = profileSchema.nullable().transform((profile) => profile ?? undefined);

export function createLocalCache(
  firebase: FirebaseClient,
  clock: Clock,
  storage: UserStorage,
  userId: string,
): LocalCache {
  function createValueCache<Value>(
    name: CacheName,
    schema: z.ZodType<Value | undefined>,
    fetchValue: () => Promise<Value>,
  ): ValueCache<Value> {
    return new ValueCache({ storage, name, schema, fetchValue });
  }

  function createCollectionCache<Document>(
    name: IncrementalCollectionName,
    schema: z.ZodType<Document>,
  ): CollectionCache<Document> {
    return new CollectionCache({
      storage,
      name,
      schema,
      fetchChanges: (cursor) => fetchChanges(firebase, userId, name, cursor, clock.getNow()),
    });
  }

  // A deletion request is written before the profile is removed, so it is read after the profile.
  async function fetchAccountProfile(): Promise<Profile | null> {
    const profile = await fetchProfile(firebase, userId);
    await assertAccountExists(firebase, userId);
    return profile;
  }

  function fetchCurrentMonthCards(): Promise<CardDocument[]> {
    const today = getLocalDate(clock.getNow(), clock.getTimeZone());
    return fetchCards(firebase, userId, getLocalMonth(today));
  }

  return {
    profile: createValueCache<Profile | null>('profile', storedProfileSchema, fetchAccountProfile),
    entitlement: createValueCache('entitlement', entitlementSchema.nullable(), () =>
      fetchEntitlement(firebase, userId),
    ),
    goals: createValueCache('goals', z.array(goalSchema), () => fetchGoals(firebase, userId)),
    cards: createValueCache('cards', z.array(cardSchema), fetchCurrentMonthCards),
    measurements: createCollectionCache('measurements', measurementSchema),
    workouts: createCollectionCache('workouts', workoutSchema),
    workoutLogs: createCollectionCache('workoutLogs', workoutLogSchema),
  };
}
