import {
  BILLING_PROVIDERS,
  createSubscriber,
  getTimeInDays,
  readEntitlement,
  readIsPro,
  stores,
  syncSubscription,
} from './productionEntry';
import { reverifyEntitlements } from '../../../functions/src';

jest.mock('firebase-functions/logger');

describe.each(BILLING_PROVIDERS)('%s', (billingProvider) => {
  it('records a renewal without the app', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    subscription.expiresAt = getTimeInDays(60);

    await reverifyEntitlements.run({});

    expect(await readEntitlement(userId)).toMatchObject({ expiresAt: subscription.expiresAt });
  });

  it('ends Pro after a refund without the app', async () => {
    const { userId, subscription } = await createSubscriber(billingProvider);
    subscription.isRevoked = true;

    await reverifyEntitlements.run({});

    expect(await readIsPro(userId)).toBe(false);
  });

  it('fails during an outage, so that it is retried, and removes nothing', async () => {
    const { userId } = await createSubscriber(billingProvider);
    stores[billingProvider].hasOutage = true;

    await expect(reverifyEntitlements.run({})).rejects.toThrow('Processing failed');

    expect(await readIsPro(userId)).toBe(true);
  });
});

it('restores Pro when the store collects a failed payment after the expiry', async () => {
  const { userId, subscription } = await createSubscriber('play_store');
  subscription.expiresAt = getTimeInDays(-20);
  await syncSubscription(userId, subscription);
  subscription.expiresAt = getTimeInDays(30);

  await reverifyEntitlements.run({});

  expect(await readIsPro(userId)).toBe(true);
});

it('leaves an entitlement to expire when the store no longer knows its purchase', async () => {
  const { userId } = await createSubscriber('play_store');
  stores.play_store.subscriptions.clear();

  await reverifyEntitlements.run({});

  expect(await readIsPro(userId)).toBe(true);
});

it('applies one store’s refund during the other store’s outage', async () => {
  await createSubscriber('app_store');
  const { userId, subscription } = await createSubscriber('play_store');
  stores.app_store.hasOutage = true;
  subscription.isRevoked = true;

  await expect(reverifyEntitlements.run({})).rejects.toThrow('Processing failed');

  expect(await readIsPro(userId)).toBe(false);
});
