import { APP_STORE, PLAY_STORE } from '@/logic/billing/products';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { PurchaseVerifiers } from './purchaseVerifier';
import { storeSettingsSchema } from './storeSettings';

export function createStoreVerifiers(settings: unknown): PurchaseVerifiers {
  const { appStore, playStore } = storeSettingsSchema.parse(settings);
  const verifiers: PurchaseVerifiers = new Map();
  if (appStore) verifiers.set(APP_STORE, createAppStoreVerifier(appStore));
  if (playStore) verifiers.set(PLAY_STORE, createPlayStoreVerifier(playStore));
  return verifiers;
}
