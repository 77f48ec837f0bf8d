import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulatorSettings';
import { createAccount, TEST_PASSWORD } from '../../../dev/seed/authAccounts';
import { createAthlete } from '../../../dev/seed/createAthlete';
import { createTestServices, enterText, pressButton, renderApp } from '../../support/renderApp';
import { runAndAdvanceTimers } from '../../support/runAndAdvanceTimers';

async function openFromWelcome(buttonName) {
  const app = renderApp(await createTestServices());
  await pressButton(buttonName);
  return app;
}

const openSignUp = () => openFromWelcome('Get started');
const openSignIn = () => openFromWelcome('I already have an account');

async function enterCredentials(email, password = TEST_PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
}

async function fetchSentEmails() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}

it('shows the purpose and the disclaimer on Welcome', async () => {
  renderApp(await createTestServices());

  expect(await screen.findByText(/Film a jump or a sprint/)).toBeVisible();
  expect(screen.getByText(/do not replace certified equipment/)).toBeVisible();
});

describe('sign-up', () => {
  it('accepts an e-mail address with capitals and a trailing space', async () => {
    const email = `${randomUUID()}@example.com`;
    const app = await openSignUp();

    await enterCredentials(`${email.toUpperCase()} `);
    await pressButton('Create account');

    await screen.findByText('When were you born?');
    expect(app.services.firebase.auth.currentUser.email).toBe(email);
  });

  it('shows field errors and sends no request for invalid input', async () => {
    const app = await openSignUp();

    await enterCredentials('athlete@example', 'short');
    await pressButton('Create account');

    expect(await screen.findByText('That doesn’t look like an email address.')).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(app.interceptor.requests).toEqual([]);
  });

  it('carries an e-mail address that is in use over to sign-in', async () => {
    const { email } = await createAccount(`sam+${randomUUID()}@example.com`);
    await openSignUp();
    await enterCredentials(email);
    await pressButton('Create account');
    await screen.findByText('That email already has an account. Sign in instead.');

    await pressButton('Sign in');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('sign-in', () => {
  it('opens Home for an athlete with a profile', async () => {
    const { email } = await createAthlete();
    await openSignIn();

    await enterCredentials(` ${email.toUpperCase()} `);
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the form after a wrong password', async () => {
    const { email } = await createAccount();
    await openSignIn();

    await enterCredentials(email, 'wrong-password');
    await pressButton('Sign in');

    expect(await screen.findByText(/That email and password don’t match/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
  });

  it('offers a retry when the server is unreachable', async () => {
    const app = await openSignIn();
    await app.setOnline(false);

    await enterCredentials('athlete@example.com');
    await pressButton('Sign in');

    expect(await screen.findByText(CONNECTION_ERROR_MESSAGE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('ignores a repeated e-mail parameter in a link', async () => {
    renderApp(await createTestServices(), '/sign-in?email=a&email=b');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });

  it('reveals the password on request', async () => {
    await openSignIn();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-in without a response', () => {
  async function submitAndAdvanceTimers(elapsedMs) {
    const { email } = await createAthlete();
    const { interceptor } = await openSignIn();
    await enterCredentials(email);
    jest.spyOn(interceptor, 'handleRequest').mockReturnValueOnce(new Promise(() => {}));
    await runAndAdvanceTimers(() => pressButton('Sign in'), elapsedMs);
  }

  it('is still busy just before 15 s', async () => {
    await submitAndAdvanceTimers(14_999);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('times out after 15 s and succeeds on retry', async () => {
    await submitAndAdvanceTimers(15_000);
    expect(screen.getByText(/That took too long/)).toBeVisible();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    await openSignIn();
    await enterText('Email', email);
    await pressButton('Forgot your password?');
    await pressButton('Send reset link');
  }

  it('sends a link to the e-mail address from the sign-in form', async () => {
    const { email } = await createAccount();

    await requestReset(email);

    await screen.findByText('Check your inbox');
    expect(await fetchSentEmails()).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('does not reveal that an e-mail address has no account', async () => {
    await requestReset(`${randomUUID()}@example.com`);

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });
});
