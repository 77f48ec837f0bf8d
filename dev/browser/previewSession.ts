import type { Page } from '@playwright/test';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';

import { createEmulatorClient } from '../emulatorClient';
import { API_KEY, LOOPBACK_HOST } from '../emulatorSettings';
import type { Account } from '../seed/authAccounts';

/** Stores a persisted sign-in for `account`, which the preview restores on its first load in `page`. */
export async function persistSignIn(page: Page, account: Account): Promise<void> {
  const { auth } = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, createUuid());
  const { user } = await signInWithEmailAndPassword(auth, account.email, account.password);
  const row = {
    key: `firebase:authUser:${API_KEY}:[DEFAULT]`,
    value: JSON.stringify(user),
    userId: user.uid,
  };
  await deleteApp(auth.app);

  await page.addInitScript(({ key, value, userId }) => {
    if (sessionStorage.getItem(userId)) return;
    sessionStorage.setItem(userId, 'restored');
    localStorage.setItem(key, value);
  }, row);
}
