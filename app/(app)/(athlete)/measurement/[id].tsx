import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { MeasurementDetailScreen } from '@/components/measurementDetail/MeasurementDetailScreen';
import { LoadingChart } from '@/components/progress/ChartPlaceholders';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { navigateBack, openPaywall } from '@/hooks/navigation';
import { useMeasurementDetail } from '@/hooks/progress/useMeasurementDetail';
import { FREE_HISTORY_DAY_COUNT } from '@/logic/freeLimits';

export default function MeasurementRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useMeasurementDetail(id);

  if (detail.status === 'ready') return <MeasurementDetailScreen {...detail} />;
  return (
    <Screen header={<ScreenHeader title="Measurement" />}>
      {detail.status === 'loading' && <LoadingChart />}
      {detail.status === 'missing' && (
        <EmptyState
          icon={SearchX}
          title="This measurement is gone"
          message="It has been deleted from your history."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
      {detail.status === 'locked' && (
        <EmptyState
          icon={Lock}
          title="This measurement is kept for you"
          message={`The free plan shows your records and the last ${FREE_HISTORY_DAY_COUNT} days.`}
          action={{ label: 'See your full history', onPress: () => openPaywall('history') }}
        />
      )}
    </Screen>
  );
}
