import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { openPaywall } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { useMetricsMeasuredToday } from '@/hooks/useMetricsMeasuredToday';
import { METRICS, metricSchema, type Metric } from '@/logic/metrics';

export interface CaptureMetric {
  metric: Metric;
  selectMetric(metric: Metric): void;
  isDailyLimitReached: boolean;
}

/** The metric to capture. Selecting one that is at its daily limit opens the paywall. */
export function useCaptureMetric(): CaptureMetric {
  const requestedMetric = metricSchema.safeParse(useLocalSearchParams().metric).data;
  const navigation = useNavigation();
  const isPro = useIsPro();
  const measuredMetrics = useMetricsMeasuredToday();
  const availableMetrics = METRICS.filter((metric) => isPro || !measuredMetrics.includes(metric));
  const [metric, selectMetric] = useState(requestedMetric ?? availableMetrics[0] ?? 'standing');
  const isDailyLimitReached = !availableMetrics.includes(metric);

  // A limit that a sync reveals later only changes the screen: the user did not ask for a paywall.
  const handleMetricChange = useEffectEvent(() => {
    if (isDailyLimitReached && navigation.isFocused()) openPaywall('measurements');
  });
  useEffect(() => handleMetricChange(), [metric]);

  return { metric, selectMetric, isDailyLimitReached };
}
