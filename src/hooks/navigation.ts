import { router } from 'expo-router';

import type { FreeLimit } from '@/logic/freeLimits';
import type { Metric } from '@/logic/metrics';

/** Falls back to Home for a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(limit?: FreeLimit): void {
  router.navigate({ pathname: '/paywall', params: limit ? { limit } : {} });
}

export function openCapture(metric: Metric): void {
  router.navigate({ pathname: '/measure/capture', params: { metric } });
}

export function openProgress(metric: Metric): void {
  router.navigate({ pathname: '/progress', params: { metric } });
}

export function openMeasurement(id: string): void {
  router.navigate({ pathname: '/measurement/[id]', params: { id } });
}
