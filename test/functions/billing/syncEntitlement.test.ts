import { VerificationStatus } from '@apple/app-store-server-library';

import { getAccountToken } from '@/logic/billing/accountToken';

import { createAppStoreSigner } from './appStoreSigner';
import {
  addSubscription,
  BILLING_PROVIDERS,
  createSubscriber,
  createUserId,
  getTimeInDays,
  readEntitlement,
  readIsPro,
  stores,
  syncSubscription,
} from './productionEntry';
import { FakeBilling } from '../../../dev/fakeBilling';
import { requestDeletion } from '../../../functions/src';

async function expectFailure(userId, subscription, expectedError) {
  await expect(syncSubscription(userId, subscription)).rejects.toMatchObject(expectedError);
  expect(await readEntitlement(userId)).toBeUndefined();
}

function expectRefusal(userId, subscription, expectedReason) {
  return expectFailure(userId, subscription, { details: { reason: expectedReason } });
}

function deleteAccount(userId) {
  return requestDeletion.run({ auth: { uid: userId }, data: {} });
}

describe.each(BILLING_PROVIDERS)('%s', (billingProvider) => {
  it('records the plan and expiry that the store reports', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);

    expect(await readEntitlement(userId)).toMatchObject({
      isPro: true,
      plan: 'monthly',
      expiresAt: subscription.expiresAt,
      purchase: { billingProvider, id: subscription.purchaseId, willRenew: true },
    });
  });

  it('grants nothing for an unknown purchase', async () => {
    await expectRefusal(
      await createUserId(),
      { billingProvider, purchaseId: '1' },
      'purchase_invalid',
    );
  });

  it('grants nothing for an expired purchase', async () => {
    const userId = await createUserId();
    const subscription = addSubscription(billingProvider, userId, { expiresAt: getTimeInDays(-1) });

    expect(await syncSubscription(userId, subscription)).toEqual({ isPro: false });
    expect(await readEntitlement(userId)).toBeUndefined();
  });

  it('grants nothing for another product', async () => {
    const userId = await createUserId();
    const subscription = addSubscription(billingProvider, userId, { productId: 'other_product' });

    await expectRefusal(userId, subscription, 'purchase_invalid');
  });

  it('grants nothing for another user’s purchase, even before its buyer has synced', async () => {
    const subscription = addSubscription(billingProvider, await createUserId());

    await expectRefusal(await createUserId(), subscription, 'purchase_owned_by_other_user');
  });

  it('gives a purchase that names no buyer to the first user only', async () => {
    const { subscription } = await createSubscriber(billingProvider, { accountToken: undefined });

    await expectRefusal(await createUserId(), subscription, 'purchase_owned_by_other_user');
  });

  it('lets a new account restore the purchase of a deleted one', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    await deleteAccount(userId);

    expect(await syncSubscription(await createUserId(), subscription)).toEqual({ isPro: true });
  });

  it('writes no entitlement back for a deleted account', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    await deleteAccount(userId);

    await expectRefusal(userId, subscription, 'account_deleted');
  });

  it('keeps Pro until the expiry after renewal is turned off', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    subscription.willRenew = false;

    expect(await syncSubscription(userId, subscription)).toEqual({ isPro: true });
    expect(await readEntitlement(userId)).toMatchObject({ purchase: { willRenew: false } });
  });

  it('keeps Pro during a billing grace period', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    Object.assign(subscription, { expiresAt: getTimeInDays(-1), gracePeriodEnd: getTimeInDays(5) });

    expect(await syncSubscription(userId, subscription)).toEqual({ isPro: true });
  });

  it('still counts the time before a natural expiry as Pro', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    subscription.expiresAt = getTimeInDays(-1);

    expect(await syncSubscription(userId, subscription)).toEqual({ isPro: false });
    expect(await readIsPro(userId, getTimeInDays(-2))).toBe(true);
  });

  it('ends Pro after a refund', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    subscription.isRevoked = true;

    await syncSubscription(userId, subscription);

    expect(await readIsPro(userId)).toBe(false);
  });

  it.each([
    ['an expired', { expiresAt: getTimeInDays(-1) }],
    ['a revoked', { isRevoked: true, expiresAt: getTimeInDays(300) }],
    ['a shorter', { expiresAt: getTimeInDays(1) }],
  ])('keeps a valid entitlement when %s purchase is sent', async (_description, overrides) => {
    const { userId } = await createSubscriber(billingProvider);
    const expectedEntitlement = await readEntitlement(userId);

    await Promise.allSettled([
      syncSubscription(userId, addSubscription(billingProvider, userId, overrides)),
    ]);

    expect(await readEntitlement(userId)).toEqual(expectedEntitlement);
  });

  it('reports an outage as transient and removes nothing', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    stores[billingProvider].hasOutage = true;

    await expect(syncSubscription(userId, subscription)).rejects.toThrow(
      /App Store did not verify|returned status 503/,
    );
    expect(await readIsPro(userId)).toBe(true);
  });

  it('refuses a valid purchase without store credentials', async () => {
    const userId = await createUserId();
    process.env.STORE_SETTINGS = '{}';

    await expectRefusal(userId, addSubscription(billingProvider, userId), 'store_not_configured');
  });
});

it.each([
  ['fake', 'store_not_configured'],
  ['app_store', 'purchase_invalid'],
  ['play_store', 'purchase_invalid'],
])('refuses the fake store’s token as billingProvider %s', async (billingProvider, reason) => {
  const userId = await createUserId();
  const { purchase } = await new FakeBilling().buy('annual', getAccountToken(userId));

  await expectRefusal(userId, { billingProvider, purchaseId: purchase.purchaseToken }, reason);
});

it.each([
  ['app_store', { errors: [{ status: VerificationStatus.INVALID_APP_IDENTIFIER }] }],
  ['play_store', { details: { reason: 'purchase_invalid' } }],
])('grants nothing for another app’s %s purchase', async (billingProvider, expectedError) => {
  const userId = await createUserId();
  const subscription = addSubscription(billingProvider, userId, { appId: 'app.other' });

  await expectFailure(userId, subscription, expectedError);
});

it('grants nothing for a revoked App Store purchase', async () => {
  const userId = await createUserId();
  const subscription = addSubscription('app_store', userId, { isRevoked: true });

  await expectRefusal(userId, subscription, 'purchase_invalid');
});

it('grants nothing for a revoked Google Play purchase, which is reported as expired', async () => {
  const userId = await createUserId();
  const subscription = addSubscription('play_store', userId, { isRevoked: true });

  expect(await syncSubscription(userId, subscription)).toEqual({ isPro: false });
  expect(await readEntitlement(userId)).toBeUndefined();
});

it('gives a purchase that names no buyer to one of two concurrent users', async () => {
  const userIds = [await createUserId(), await createUserId()];
  const subscription = addSubscription('play_store', userIds[0], { accountToken: undefined });

  await Promise.allSettled(userIds.map((userId) => syncSubscription(userId, subscription)));

  const entitlements = await Promise.all(userIds.map(readEntitlement));
  expect(entitlements.filter(Boolean)).toHaveLength(1);
});

it.each(['PENDING', 'ON_HOLD', 'PAUSED'])(
  'grants nothing for a Google Play purchase in state %s',
  async (state) => {
    const userId = await createUserId();
    const subscription = addSubscription('play_store', userId, { state });

    await expectRefusal(userId, subscription, 'purchase_invalid');
  },
);

it('grants nothing for App Store data signed under an untrusted root', async () => {
  const userId = await createUserId();
  const signer = createAppStoreSigner();

  await expectFailure(userId, addSubscription('app_store', userId, { signer }), {
    errors: [{ status: VerificationStatus.VERIFICATION_FAILURE }],
  });
});

it.each([true, false])(
  'accepts an App Store sandbox purchase when isAppReleased is %s',
  async (isAppReleased) => {
    stores.app_store.isAppReleased = isAppReleased;

    const { userId } = await createSubscriber('app_store', { environment: 'Sandbox' });

    expect(await readIsPro(userId)).toBe(true);
  },
);

it('moves an App Store subscription to the account that paid for it last', async () => {
  const { userId, subscription } = await createSubscriber('app_store');
  const newUserId = await createUserId();
  subscription.accountToken = getAccountToken(newUserId);

  await syncSubscription(newUserId, subscription);

  expect([await readIsPro(userId), await readIsPro(newUserId)]).toEqual([false, true]);
});
