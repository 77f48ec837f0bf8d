import { v4 as createUuid } from 'uuid';

import { API_KEY, EMULATOR_PORTS, LOOPBACK_HOST } from '../emulatorSettings';

export const TEST_PASSWORD = 'leapmark-dev-password';

export interface Account {
  userId: string;
  email: string;
  password: string;
}

/** Creates an account without a profile in the Auth emulator. */
export async function createAccount(
  email = `athlete-${createUuid().slice(0, 8)}@example.com`,
): Promise<Account> {
  const url = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${API_KEY}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  if (!response.ok) throw new Error(`Sign-up of ${email} failed: ${await response.text()}`);
  const { localId }: { localId: string } = await response.json();
  return { userId: localId, email, password: TEST_PASSWORD };
}
