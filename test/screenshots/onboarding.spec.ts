import { persistSignIn } from '../../dev/browser/previewSession';
import { createAccount } from '../../dev/seed/authAccounts';
import { clickButton, fillField } from '../support/browserControls';
import { test } from '../support/browserTest';

async function openSetup(page) {
  await persistSignIn(page, await createAccount());
  await page.goto('/');
  await page.getByText('When were you born?').waitFor();
}

async function submitBirthDate(page, day, ageYears) {
  await fillField(page, 'Day', day);
  await fillField(page, 'Month', '4');
  await fillField(page, 'Year', String(new Date().getFullYear() - ageYears));
  await clickButton(page, 'Continue');
}

test('welcome and sign-up', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByText('Get started').waitFor();
  await captureScreen('onboarding/welcome');

  await clickButton(page, 'Get started');
  await page.getByText('Start for free').waitFor();
  await captureScreen('onboarding/sign-up');

  await fillField(page, 'Email', 'athlete@example');
  await clickButton(page, 'Create account');
  await page.getByText('Use at least 8 characters.').waitFor();
  await captureScreen('onboarding/sign-up-invalid');
});

test('sign-in and password reset', async ({ page, captureScreen }) => {
  const { email } = await createAccount();
  await page.goto('/sign-in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'wrong-password');
  await clickButton(page, 'Sign in');
  await page.getByText(/don’t match/).waitFor();
  await captureScreen('onboarding/sign-in-error');

  await clickButton(page, 'Forgot your password?');
  await page.getByText('Locked out?').waitFor();
  await captureScreen('onboarding/reset');

  await clickButton(page, 'Send reset link');
  await page.getByText('Check your inbox').waitFor();
  await captureScreen('onboarding/reset-sent');
});

test('profile setup', async ({ page, captureScreen }) => {
  await openSetup(page);
  await submitBirthDate(page, '31', 18);
  await page.getByText(/doesn’t exist/).waitFor();
  await captureScreen('setup/birth-date-invalid');

  await submitBirthDate(page, '12', 18);
  await page.getByRole('combobox', { name: 'Sport' }).selectOption('Volleyball');
  await page.getByRole('radio', { name: '3' }).click();
  await captureScreen('setup/sport');

  await page.getByRole('combobox', { name: 'Position' }).selectOption('Outside hitter');
  await clickButton(page, 'Continue');
  await fillField(page, 'Standing reach', '242,5');
  await captureScreen('setup/reach');

  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await captureScreen('setup/jump');

  await clickButton(page, 'Continue');
  await page.getByText('Rough starting point').waitFor();
  await captureScreen('setup/estimate');

  await clickButton(page, 'Set a goal of 50 cm');
  await page.getByText('5 cm to go').waitFor();
  await captureScreen('home/first-goal');
});

test('under 13', async ({ page, captureScreen }) => {
  await openSetup(page);
  await submitBirthDate(page, '12', 11);
  await page.getByText('Is this date right?').waitFor();
  await captureScreen('setup/underage-confirmation');

  await clickButton(page, 'Yes, that’s right');
  await page.getByText('See you when you’re 13').waitFor();
  await captureScreen('setup/age-limit');
});

test('edit profile', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/settings/profile');
  await page.getByText('12 April 2002').waitFor();
  await captureScreen('setup/edit-profile');

  await page.getByRole('combobox', { name: 'Sport' }).selectOption('Basketball');
  await clickButton(page, 'Save profile');
  await page.getByText('Choose your position.').waitFor();
  await captureScreen('setup/edit-profile-invalid');
});

test('standing reach dialog', async ({ page, openApp, captureScreen }) => {
  await openApp({ profile: { standingReachCm: null } }, '/measure/capture?metric=reach');
  await fillField(page, 'Standing reach', '2,42');
  await clickButton(page, 'Save reach');
  await page.getByText(/Enter your reach in centimeters/).waitFor();
  await captureScreen('setup/reach-dialog');
});
