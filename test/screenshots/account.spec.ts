import { writeEntitlement } from '../../dev/seed/createAthlete';
import { test } from '../support/browserTest';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** Presses Buy and answers the fake store's prompt with `outcome`. */
function buyPlan(page, outcome) {
  page.once('dialog', (dialog) => dialog.accept(outcome));
  return clickButton(page, 'Buy annual plan');
}

test('paywall offers', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/paywall?limit=measurements');
  await page.getByRole('radio', { name: /^Annual/ }).waitFor();
  await captureScreen('paywall/daily-limit');

  await page.goto('/paywall?limit=workouts');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await captureScreen('paywall/workouts-limit');
});

test('paywall without prices', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/profile');
  await page.getByText('Free plan').waitFor();
  await page.evaluate(() => (globalThis.fakeBilling.isAvailable = false));
  await clickButton(page, 'See Pro plans');
  await page.getByText('The store isn’t available').waitFor();
  await captureScreen('paywall/store-unavailable');

  await page.evaluate(() => void (globalThis.fakeBilling.getPlans = () => new Promise(() => {})));
  await clickButton(page, 'Try again');
  await page.getByLabel('Loading prices').waitFor();
  await captureScreen('paywall/loading');
});

test('paywall store outcomes', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/paywall?limit=cards');
  for (const [outcome, expectedText, name] of [
    ['cancel', 'Purchase cancelled', 'cancelled'],
    ['deny', 'The store declined', 'denied'],
    ['defer', 'Waiting for a parent', 'awaiting-approval'],
    ['delay', 'This can take a while', 'slow'],
  ]) {
    await buyPlan(page, outcome);
    await page.getByText(expectedText).waitFor();
    await captureScreen(`paywall/${name}`);
  }
});

test('paywall failed restores', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/paywall?limit=goals');
  await page.getByRole('radio', { name: /^Annual/ }).waitFor();
  page.once('dialog', (dialog) => dialog.accept('grant'));
  await page.evaluate(() => globalThis.fakeBilling.buy('annual', 'other-account-token'));
  await clickButton(page, 'Restore');
  await page.getByText('belongs to another Leapmark account').waitFor();
  await captureScreen('paywall/other-account');

  await page.evaluate(() => (globalThis.fakeBilling.isAvailable = false));
  await clickButton(page, 'Restore');
  await page.getByText('The store didn’t complete').waitFor();
  await captureScreen('paywall/store-failed');
});

test('paywall confirmation', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/paywall?limit=history');
  await clickButton(page, 'Restore');
  await page.getByText('no active Leapmark subscription').waitFor();
  await captureScreen('paywall/nothing-to-restore');

  await page.route('**/syncEntitlement', (route) => route.abort());
  await buyPlan(page, 'grant');
  await page.getByText('isn’t confirmed yet').waitFor();
  await captureScreen('paywall/unconfirmed');

  await page.unrouteAll();
  await clickButton(page, 'Check again');
  await page.getByText('Leapmark Pro is active').waitFor();
  await page.goto('/paywall');
  await page.getByText('You already have Pro').waitFor();
  await captureScreen('paywall/subscribed');
});

test('profile and deletion', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/profile');
  await page.getByText('Free plan').waitFor();
  await captureScreen('account/free');

  await clickButton(page, 'See Pro plans');
  await buyPlan(page, 'grant');
  await page.getByText('Renews on').waitFor();
  await page.getByText('Leapmark Pro is active').waitFor({ state: 'hidden' });
  await captureScreen('account/pro');

  await clickButton(page, 'Delete account');
  await captureScreen('account/delete');

  await page.route('**/requestDeletion', (route) => route.abort());
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete everything');
  await page.getByText('couldn’t be confirmed').waitFor();
  await captureScreen('account/delete-failed');
});

test('lapsed profile', async ({ page, openApp, captureScreen }) => {
  const profile = { sport: 'basketball', position: 'shooting_guard', standingReachCm: null };
  const { userId } = await openApp({ profile }, '/profile');
  await writeEntitlement(userId, new Date('2025-09-30T12:00:00Z'));
  await page.reload();
  await page.getByText('Pro ended on').waitFor();
  await captureScreen('account/lapsed');
});

test('data and method', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/settings/about');
  for (const [heading, name] of [
    ['What is sent', 'data'],
    ['How results are calculated', 'method'],
    ['Limits', 'limits'],
  ]) {
    await page
      .getByRole('heading', { name: heading })
      .evaluate((element) => element.scrollIntoView());
    await captureScreen(`account/about-${name}`);
  }
});
