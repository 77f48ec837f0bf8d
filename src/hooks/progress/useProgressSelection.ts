import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { openPaywall } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { metricSchema, type Metric } from '@/logic/metrics';
import { FREE_PERIOD, isPeriodLocked, PERIODS, type Period } from '@/logic/progress/periods';
import { useSession } from '@/store/SessionContext';

const ROW_NAME = 'preferences/progress';

const preferenceSchema = z.object({ metric: metricSchema, period: z.enum(PERIODS) });
type Preference = z.infer<typeof preferenceSchema>;

const DEFAULT_PREFERENCE: Preference = { metric: 'standing', period: '90d' };

interface ProgressSelection extends Preference {
  /** True until the remembered choice has been read. */
  isLoading: boolean;
  selectMetric(metric: Metric): void;
  selectPeriod(period: Period): void;
}

function logStorageError(error: unknown): undefined {
  console.warn(`Access to row ${ROW_NAME} failed`, error);
}

/** The remembered metric and period. The route's `metric` parameter replaces the remembered one. */
export function useProgressSelection(): ProgressSelection {
  const { storage } = useSession();
  const isPro = useIsPro();
  const routeMetric = metricSchema.safeParse(useLocalSearchParams().metric).data;
  const [preference, setPreference] = useState<Preference>();

  if (preference && routeMetric && routeMetric !== preference.metric) {
    setPreference({ ...preference, metric: routeMetric });
  }

  useEffect(() => {
    void storage
      .readRow(ROW_NAME, preferenceSchema)
      .catch(logStorageError)
      .then((stored) => setPreference((current) => current ?? stored ?? DEFAULT_PREFERENCE));
  }, [storage]);

  useEffect(() => {
    if (preference) storage.writeRow(ROW_NAME, preference).catch(logStorageError);
  }, [storage, preference]);

  const metric = routeMetric ?? (preference ?? DEFAULT_PREFERENCE).metric;

  /** A locked period is remembered too, so it shows as soon as the purchase completes. */
  function selectPeriod(period: Period): void {
    setPreference({ metric, period });
    if (isPeriodLocked(period, isPro)) openPaywall('history');
  }

  return {
    isLoading: preference === undefined,
    metric,
    period: isPro ? (preference ?? DEFAULT_PREFERENCE).period : FREE_PERIOD,
    selectMetric: (nextMetric) => router.setParams({ metric: nextMetric }),
    selectPeriod,
  };
}
