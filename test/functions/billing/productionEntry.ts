// Runs the production entry in this process, against the Firestore emulator and both store mocks.
import { randomInt } from 'node:crypto';

import { getAccountToken } from '@/logic/billing/accountToken';
import { MS_PER_DAY } from '@/logic/dates';
import { entitlementSchema, isProAt } from '@/logic/entitlement';

import { startMockAppStore } from './mockAppStore';
import { startMockPlayStore } from './mockPlayStore';
import { readDocument } from '../../../dev/seed/adminFirestore';
import { createAthlete } from '../../../dev/seed/createAthlete';
import { syncEntitlement } from '../../../functions/src';
import { database } from '../../../functions/src/database';

const APP_ID = 'app.leapmark';

export const BILLING_PROVIDERS = ['app_store', 'play_store'];

/** The running mocks, by `billingProvider`. */
export const stores = {};

beforeAll(async () => {
  stores.app_store = await startMockAppStore(APP_ID);
  stores.play_store = await startMockPlayStore(APP_ID);
});

beforeEach(() => {
  Object.assign(stores.app_store, { hasOutage: false, isAppReleased: true });
  stores.play_store.hasOutage = false;
  Object.values(stores).forEach((store) => store.subscriptions.clear());
  process.env.STORE_SETTINGS = JSON.stringify({
    appStore: stores.app_store.settings,
    playStore: stores.play_store.settings,
  });
});

afterAll(() =>
  Promise.all([database.terminate(), ...Object.values(stores).map((store) => store.close())]),
);

export function getTimeInDays(dayCount) {
  return Date.now() + dayCount * MS_PER_DAY;
}

/** Adds an active monthly subscription, bought by `userId`, to a store. Mutate it to change it. */
export function addSubscription(billingProvider, userId, overrides = {}) {
  const subscription = {
    billingProvider,
    purchaseId: String(randomInt(2 ** 47)),
    appId: APP_ID,
    environment: 'Production',
    productId: 'leapmark_pro_monthly',
    accountToken: getAccountToken(userId),
    expiresAt: getTimeInDays(30),
    willRenew: true,
    ...overrides,
  };
  stores[billingProvider].subscriptions.set(subscription.purchaseId, subscription);
  return subscription;
}

export function syncSubscription(userId, { billingProvider, purchaseId }) {
  const data = { billingProvider, purchaseToken: purchaseId };
  return syncEntitlement.run({ auth: { uid: userId }, data });
}

export async function createUserId() {
  return (await createAthlete()).userId;
}

/** Creates an athlete whose subscription the server has recorded. */
export async function createSubscriber(billingProvider, overrides?) {
  const userId = await createUserId();
  const subscription = addSubscription(billingProvider, userId, overrides);
  await syncSubscription(userId, subscription);
  return { userId, subscription };
}

export async function readEntitlement(userId) {
  return entitlementSchema.optional().parse(await readDocument(`entitlements/${userId}`));
}

export async function readIsPro(userId, time = Date.now()) {
  return isProAt(await readEntitlement(userId), time);
}
