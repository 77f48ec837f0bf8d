import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Button, Screen } from '@/components/ui';
import { openCapture, openPaywall } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/useEntitlement';
import { useMetricsMeasuredToday } from '@/hooks/useMetricsMeasuredToday';
import { useToday } from '@/hooks/useToday';
import { formatLocalDate } from '@/logic/dateFormat';
import { findAvailableMetric } from '@/logic/home/metricSummary';
import { METRICS } from '@/logic/metrics';
import { useMeasurements } from '@/store/MeasurementsContext';

import { FirstDownloadPlaceholder } from './FirstDownloadPlaceholder';
import { FirstMeasurementCard } from './FirstMeasurementCard';
import { HomeGoals } from './HomeGoals';
import { HomeHeader } from './HomeHeader';
import { MetricGrid, MetricGridSkeleton } from './MetricGrid';

export function HomeScreen(): ReactNode {
  const today = useToday();
  const { isLoading, histories, pendingMeasurements } = useMeasurements();
  const availableMetric = findAvailableMetric(useMetricsMeasuredToday(), useIsPro());
  const isNewAthlete =
    pendingMeasurements.length === 0 && METRICS.every((metric) => histories[metric].length === 0);

  function handleMeasurePress(): void {
    if (availableMetric) openCapture(availableMetric);
    else openPaywall('measurements');
  }

  return (
    <Screen
      header={<HomeHeader />}
      footer={<Button label="Measure" icon={Video} onPress={handleMeasurePress} />}
    >
      <View>
        <AppText variant="secondary" color="textSecondary">
          {formatLocalDate(today, 'EEEE, d MMMM')}
        </AppText>
        <AppText role="heading" variant="title">
          Ready to fly?
        </AppText>
      </View>
      {isLoading ? (
        <FirstDownloadPlaceholder
          skeleton={<MetricGridSkeleton />}
          failureTitle="Your results haven’t loaded"
        />
      ) : (
        <>
          {isNewAthlete && <FirstMeasurementCard />}
          <MetricGrid />
          <HomeGoals />
        </>
      )}
    </Screen>
  );
}
