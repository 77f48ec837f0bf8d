import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { callFunction } from '@/firebase/callFunction';
import { getAccountToken } from '@/logic/billing/accountToken';
import { MS_PER_DAY } from '@/logic/dates';

import { launchAsSubscriber, launchPaywall } from './launchPaywall';
import { createInput, expectRejection } from '../../functions/requests';
import { launchApp, navigateTo, pressButton, pressControl } from '../../support/renderApp';

const appStateListeners = new Set();

beforeAll(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Applies `changes` on the store's subscription page and returns to the app. */
async function changeInStore(billing, changes) {
  billing.chooseChanges = async () => changes;
  await pressButton('Manage subscription');
  await setAppState('active');
}

async function launchAfterLapse(seed) {
  const app = await launchAsSubscriber(seed);
  await changeInStore(app.billing, { expiresAt: Date.now(), willRenew: false });
  await screen.findByText(/^Pro ended on/);
  return app;
}

it('settles on the next start a purchase that was interrupted before the sync', async () => {
  const app = await launchApp();
  await app.services.billing.buy('annual', getAccountToken(app.athlete.userId));

  app.restart();
  await pressControl('tab', 'Profile');

  expect(await screen.findByText('Pro · Annual')).toBeVisible();
});

it('finishes on the next start a purchase that expired before the sync', async () => {
  const app = await launchApp();
  const { billing } = app.services;
  await billing.buy('weekly', getAccountToken(app.athlete.userId));
  billing.updateSubscription({ expiresAt: Date.now(), willRenew: false });

  app.restart();

  await waitFor(() => expect(billing.finishedPurchases).toHaveLength(1));
});

it('settles an unconfirmed purchase on reconnect', async () => {
  const app = await launchPaywall();
  await app.setOnline(false);
  await pressButton('Buy annual plan');
  await screen.findByText(/Your purchase isn’t confirmed yet/);

  await app.setOnline(true);

  expect(await screen.findByText('Pro · Annual')).toBeVisible();
});

it('unlocks Pro on foreground after a parent has approved', async () => {
  const { billing } = await launchPaywall();
  billing.chooseOutcome = async () => 'defer';
  await pressButton('Buy annual plan');
  await screen.findByText(/Waiting for a parent/);

  billing.approvePendingPurchase();
  await setAppState('active');

  expect(await screen.findByText('Pro · Annual')).toBeVisible();
});

it('shows the new date after a renewal', async () => {
  const { billing } = await launchAsSubscriber();

  billing.updateSubscription({ expiresAt: Date.parse('2099-03-04T12:00:00Z') });
  await setAppState('active');

  expect(await screen.findByText(/^Renews on .* 2099$/)).toBeVisible();
});

it('asks the store when a renewal falls due while the app is open', async () => {
  const { billing, services } = await launchAsSubscriber();
  billing.updateSubscription({ expiresAt: Date.parse('2099-03-04T12:00:00Z') });

  services.clock.offsetMs = 366 * MS_PER_DAY;
  // Any state change rereads the clock, and only "active" starts a sync by itself.
  await setAppState('inactive');

  expect(await screen.findByText(/^Renews on .* 2099$/)).toBeVisible();
});

it('shows an end date after renewal is turned off in the store', async () => {
  const { billing } = await launchAsSubscriber();

  await changeInStore(billing, { willRenew: false });

  expect(await screen.findByText(/^Ends on/)).toBeVisible();
});

it('returns to the free plan after a refund', async () => {
  const { billing } = await launchAsSubscriber();

  await changeInStore(billing, { isRevoked: true, willRenew: false });

  expect(await screen.findByText('Free plan')).toBeVisible();
});

it('returns to the free plan at the expiry without a network', async () => {
  const app = await launchAsSubscriber();
  await app.setOnline(false);

  app.services.clock.offsetMs = 366 * MS_PER_DAY;
  await setAppState('active');

  expect(await screen.findByText('Free plan')).toBeVisible();
});

describe('after a lapse', () => {
  const SEED = {
    measurements: [
      { metric: 'standing', value: 37.5, daysAgo: 20 },
      { metric: 'standing', value: 40 },
    ],
  };

  it('applies the daily limit in the app', async () => {
    await launchAfterLapse(SEED);

    await navigateTo('/measure/capture?metric=standing');

    expect(await screen.findByText('Today’s free result is used')).toBeVisible();
  });

  it('applies the daily limit on the server', async () => {
    const { services } = await launchAfterLapse(SEED);

    const request = callFunction(services.firebase, 'submitMeasurement', createInput());

    await expectRejection(request, 'daily_limit_exceeded');
  });

  it('shows the hidden history again after a repurchase', async () => {
    await launchAfterLapse(SEED);
    await pressControl('tab', 'Progress');
    await pressControl('radio', '30 days, locked');

    await pressButton('Buy annual plan');
    await pressControl('radio', '30 days');

    expect(await screen.findByRole('button', { name: /37\.5 cm/ })).toBeVisible();
  });
});
