import { screen, waitFor } from '@testing-library/react-native';

import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';

import { readCollection, readDocument } from '../../../dev/seed/adminFirestore';
import { createAccount } from '../../../dev/seed/authAccounts';
import { dropNextResponse } from '../../support/dropNextResponse';
import { createTestClient } from '../../support/firebaseClients';
import { enterBirthDate, selectOption } from '../../support/profileForm';
import {
  createTestServices,
  enterText,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const SETUP_TIME = Date.parse('2025-06-15T12:00Z');

/** Opens profile setup on a phone whose date is 2025-06-15. */
async function openSetup() {
  const account = await createAccount();
  const clock = { getNow: () => SETUP_TIME, getTimeZone: () => 'Europe/Lisbon' };
  const app = renderApp(await createTestServices(account, { clock }));
  return {
    ...app,
    account,
    readProfile: () => readDocument(`users/${account.userId}`),
    readGoals: () => readCollection(`users/${account.userId}/goals`),
  };
}

async function submitBirthDate(birthDate) {
  await enterBirthDate(birthDate);
  await pressButton('Continue');
}

async function submitSport() {
  await selectOption('Sport', 'Volleyball');
  await selectOption('Position', 'Middle blocker');
  await pressControl('radio', '3');
  await pressButton('Continue');
}

async function openEstimate(birthDate = '2007-04-12') {
  await submitBirthDate(birthDate);
  await submitSport();
  await pressButton('Skip for now');
  await pressControl('radio', 'Not yet');
  await pressButton('Continue');
  await screen.findByText('Rough starting point');
}

function waitForHome() {
  return screen.findByRole('tab', { name: 'Home' });
}

describe('profile setup', () => {
  it('stores every answer', async () => {
    const { account, readProfile } = await openSetup();

    await submitBirthDate('2007-4-2');
    await submitSport();
    await enterText('Standing reach', '242,5');
    await pressButton('Continue');
    await pressControl('radio', 'Yes, I know it');
    await pressButton('Finish');

    await waitForHome();
    expect(await readProfile()).toMatchObject({
      email: account.email,
      timeZone: 'Europe/Lisbon',
      birthDate: '2007-04-02',
      sport: 'volleyball',
      position: 'middle_blocker',
      trainingDaysPerWeek: 3,
      standingReachCm: 243,
      knowsJump: true,
      initialEstimateCm: null,
    });
  });

  it('creates a goal from the initial estimate', async () => {
    const { readGoals } = await openSetup();
    await openEstimate();
    expect(screen.getByText('45')).toBeVisible();

    await pressControl('radio', '55 cm');
    await pressButton('Set a goal of 55 cm');

    expect(await screen.findByText('Standing jump 55 cm')).toBeVisible();
    expect(await readGoals()).toMatchObject([{ targetValue: 55, baselineValue: 45 }]);
  });

  it('stores the estimate without a goal when the offer is declined', async () => {
    const { readProfile, readGoals } = await openSetup();
    await openEstimate();

    await pressButton('Not now');

    await waitForHome();
    expect(await readProfile()).toMatchObject({ initialEstimateCm: 45, standingReachCm: null });
    expect(await readGoals()).toEqual([]);
  });

  it('stores one goal when setup is retried after a lost response', async () => {
    const { interceptor, readGoals } = await openSetup();
    await openEstimate();
    dropNextResponse(interceptor, 'saveGoal');
    await pressButton('Set a goal of 50 cm');
    await screen.findByText(CONNECTION_ERROR_MESSAGE);

    await pressButton('Set a goal of 50 cm');

    await waitForHome();
    expect(await readGoals()).toHaveLength(1);
  });

  it('rejects a birth date that does not exist', async () => {
    const app = await openSetup();

    await submitBirthDate('2007-02-30');

    expect(await screen.findByText(/That date doesn’t exist/)).toBeVisible();
    expect(app.getPathname()).toBe('/profile-setup');
  });

  it('rejects a standing reach in meters', async () => {
    const app = await openSetup();
    await submitBirthDate('2007-04-12');
    await submitSport();

    await enterText('Standing reach', '2,42');
    await pressButton('Continue');

    expect(await screen.findByText(/Enter your reach in centimeters/)).toBeVisible();
    expect(app.getPathname()).toBe('/profile-setup/reach');
  });

  it('keeps a typed answer after going back a step', async () => {
    await openSetup();
    await submitBirthDate('2007-04-12');
    await submitSport();
    await enterText('Standing reach', '242');

    await pressButton('Back');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Standing reach')).toHaveDisplayValue('242');
  });

  it('offers sign-out', async () => {
    const app = await openSetup();

    await pressButton('Sign out');

    await waitFor(() => expect(app.getPathname()).toBe('/welcome'));
  });
});

describe('minimum age', () => {
  it('admits an athlete on their thirteenth birthday', async () => {
    const { readProfile } = await openSetup();

    await openEstimate('2012-06-15');
    await pressButton('Not now');

    await waitForHome();
    expect(await readProfile()).toMatchObject({ birthDate: '2012-06-15' });
  });

  it('deletes the account on the day before the thirteenth birthday', async () => {
    const { account, readProfile, interceptor } = await openSetup();

    await submitBirthDate('2012-06-16');
    await pressButton('Yes, that’s right');

    expect(await screen.findByText('See you when you’re 13')).toBeVisible();
    expect(await readProfile()).toBeUndefined();
    expect(JSON.stringify(interceptor.requests)).not.toContain('2012-06-16');
    await expect(createTestClient(account)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('returns to Welcome after the explanation', async () => {
    const app = await openSetup();
    await submitBirthDate('2015-01-01');
    await pressButton('Yes, that’s right');

    await pressButton('Got it');

    expect(app.getPathname()).toBe('/welcome');
  });

  it('does not tell a signed-in athlete that their account is deleted', async () => {
    const app = await launchApp();

    await navigateTo('/age-limit');

    expect(screen.queryByText('See you when you’re 13')).not.toBeOnTheScreen();
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('lets the athlete correct a mistyped year', async () => {
    await openSetup();
    await submitBirthDate('2020-04-12');
    await screen.findByText('You entered 12 April 2020, which makes you 5 years old.');

    await pressButton('Change the date');
    await submitBirthDate('2002-04-12');

    expect(await screen.findByText('What’s your game?')).toBeVisible();
  });

  it('does not claim a deletion that failed', async () => {
    const app = await openSetup();
    await submitBirthDate('2015-01-01');
    await app.setOnline(false);

    await pressButton('Yes, that’s right');

    expect(await screen.findByText(CONNECTION_ERROR_MESSAGE)).toBeVisible();
    expect(app.getPathname()).toBe('/profile-setup');
  });
});
