import { router } from 'expo-router';

import type { Metric } from '@/logic/metrics';

export function openCapture(metric: Metric): void {
  router.navigate({ pathname: '/measure/capture', params: { metric } });
}

export function openProgress(metric: Metric): void {
  router.navigate({ pathname: '/progress', params: { metric } });
}

export function openMeasurement(id: string): void {
  router.navigate({ pathname: '/measurement/[id]', params: { id } });
}
