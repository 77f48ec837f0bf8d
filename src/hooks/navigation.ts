import { router } from 'expo-router';

import type { FreeLimit } from '@/logic/freeLimits';

/** Falls back to Home for a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(limit?: FreeLimit): void {
  router.navigate({ pathname: '/paywall', params: limit ? { limit } : {} });
}
