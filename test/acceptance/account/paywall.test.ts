import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { getAccountToken } from '@/logic/billing/accountToken';
import { createStoreBilling } from '@/services/account/storeBilling';

import { launchPaywall } from './launchPaywall';
import { FakeBilling } from '../../../dev/fakeBilling';
import { readDocument } from '../../../dev/seed/adminFirestore';
import { writeEntitlement } from '../../../dev/seed/createAthlete';
import { waitForPathname } from '../../support/measureFlow';
import { launchApp, navigateTo, pressButton, pressControl } from '../../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

/** Makes the next purchase wait. Returns the function that grants it. */
function holdPurchase(billing) {
  let resolveOutcome;
  billing.chooseOutcome = () => new Promise((resolve) => (resolveOutcome = resolve));
  return () => resolveOutcome('grant');
}

describe('the offer', () => {
  it('names the limit that was met', async () => {
    await launchApp();

    await navigateTo('/paywall?limit=cards');

    expect(await screen.findByText('This month’s 5 free cards are used')).toBeVisible();
  });

  it('lists the three plans at the store’s prices', async () => {
    await launchPaywall();

    expect(await screen.findByRole('radio', { name: /^Annual, \$39.99 a year/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $6.99 a month' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'Weekly, $2.99 a week' })).toBeEnabled();
  });

  it('states the renewal terms of the selected plan', async () => {
    await launchPaywall();

    await pressControl('radio', /^Weekly/);

    expect(screen.getByText('Renews at $2.99 a week until you cancel.')).toBeVisible();
  });

  it('links to the configured terms and privacy policy', async () => {
    const { legalUrls } = (await launchPaywall()).services;

    await pressControl('link', 'Terms of use');
    await pressControl('link', 'Privacy policy');

    expect(openBrowserAsync.mock.calls).toEqual([[legalUrls.terms], [legalUrls.privacy]]);
  });

  it('is not shown to a Pro user', async () => {
    await launchApp({ isPro: true });

    await navigateTo('/paywall');

    expect(await screen.findByText('You already have Pro')).toBeVisible();
  });

  it('is shown when the cached entitlement has ended on the server', async () => {
    const { athlete } = await launchApp({ isPro: true });
    await writeEntitlement(athlete.userId, new Date());

    await navigateTo('/paywall');

    expect(await screen.findByRole('button', { name: 'Buy annual plan' })).toBeEnabled();
  });
});

describe('without a store', () => {
  // The sync on start fails too, and logs it.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
  afterAll(() => console.warn.mockRestore());

  it('shows the store as unavailable in a build without the native module', async () => {
    await launchPaywall({}, { billing: createStoreBilling(null) });

    expect(await screen.findByText(/The store isn’t available/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  it('loads the prices on retry once the store is available', async () => {
    const billing = Object.assign(new FakeBilling(), { isAvailable: false });
    await launchPaywall({}, { billing });
    await screen.findByText(/The store isn’t available/);

    billing.isAvailable = true;
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Buy annual plan' })).toBeEnabled();
  });
});

describe('Buy', () => {
  it('records the selected plan', async () => {
    await launchPaywall();

    await pressControl('radio', /^Monthly/);
    await pressButton('Buy monthly plan');

    expect(await screen.findByText('Pro · Monthly')).toBeVisible();
  });

  it('returns to the limited screen, unlocked', async () => {
    await launchApp({ measurements: [{ metric: 'standing', value: 40 }] });
    await screen.findByText('Measured today');
    await navigateTo('/measure/capture?metric=standing');

    await pressButton('Buy annual plan');

    expect(await screen.findByRole('button', { name: 'Record a video' })).toBeEnabled();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['deny', /The store declined the purchase/],
    ['defer', /Waiting for a parent/],
  ])('explains the outcome "%s" and grants nothing', async (outcome, expectedMessage) => {
    const { billing, athlete } = await launchPaywall();
    billing.chooseOutcome = async () => outcome;

    await pressButton('Buy annual plan');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(await readDocument(`entitlements/${athlete.userId}`)).toBeUndefined();
  });

  it('explains a store failure', async () => {
    const { billing } = await launchPaywall();
    billing.chooseOutcome = () => Promise.reject(new Error('Injected failure'));

    await pressButton('Buy annual plan');

    expect(await screen.findByText(/The store didn’t complete the request/)).toBeVisible();
  });

  it('allows no second request during a slow purchase', async () => {
    holdPurchase((await launchPaywall()).billing);

    await pressButton('Buy annual plan');

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('completes a slow purchase after the user has left, without navigating', async () => {
    const app = await launchPaywall();
    const grantPurchase = holdPurchase(app.billing);
    await pressButton('Buy annual plan');
    await pressButton('Back');
    await waitForPathname(app, '/profile');

    grantPurchase();

    expect(await screen.findByText('Pro · Annual')).toBeVisible();
    expect(app.getPathname()).toBe('/profile');
  });

  it('finishes the transaction only after the server has recorded it', async () => {
    const { billing, interceptor } = await launchPaywall();
    const { handleRequest } = interceptor;
    interceptor.handleRequest = () => Promise.reject(new TypeError('Network request failed'));
    await pressButton('Buy annual plan');
    await screen.findByText(/Your purchase isn’t confirmed yet/);
    expect(billing.finishedPurchases).toEqual([]);

    interceptor.handleRequest = handleRequest;
    await pressButton('Check again');

    await waitFor(() => expect(billing.finishedPurchases).toHaveLength(1));
  });
});

describe('Restore', () => {
  it('unlocks a subscription that the server has not seen', async () => {
    const { billing, athlete } = await launchPaywall();
    await billing.buy('weekly', getAccountToken(athlete.userId));

    await pressButton('Restore');

    expect(await screen.findByText('Pro · Weekly')).toBeVisible();
  });

  it('says when the store account has no subscription', async () => {
    await launchPaywall();

    await pressButton('Restore');

    expect(await screen.findByText(/no active Leapmark subscription/)).toBeVisible();
  });

  it('says when the subscription belongs to another account', async () => {
    const { billing } = await launchPaywall();
    await billing.buy('weekly', getAccountToken('other-user-id'));

    await pressButton('Restore');

    expect(await screen.findByText(/belongs to another Leapmark account/)).toBeVisible();
  });
});
