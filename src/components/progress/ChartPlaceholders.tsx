import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { FirstDownloadPlaceholder } from '@/components/home/FirstDownloadPlaceholder';
import { Card, EmptyState, Skeleton } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { openCapture } from '@/hooks/navigation';
import { useChartSize } from '@/hooks/progress/useChartSize';
import { formatDayAndMonth } from '@/logic/dateFormat';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { PERIOD_LABELS } from '@/logic/progress/periods';
import type { SeriesQuery } from '@/logic/progress/progressSeries';
import { formatValueWithUnit } from '@/logic/valueFormat';

const HEADLINE_AND_LEGEND_HEIGHT = 123;

/** As tall as the graph card, so that the period selector stays under the finger. */
function PlaceholderCard(viewProps: ViewProps): ReactNode {
  const { height } = useChartSize();
  return <Card style={{ minHeight: height + HEADLINE_AND_LEGEND_HEIGHT }} {...viewProps} />;
}

export function ChartSkeleton(): ReactNode {
  const { height } = useChartSize();
  return (
    <PlaceholderCard accessible aria-busy aria-label="Loading your progress">
      <Skeleton height={16} width={112} />
      <Skeleton height={40} width={144} />
      <Skeleton height={height} />
    </PlaceholderCard>
  );
}

/** Shown until the first download, with a retry while that download fails. */
export function LoadingChart(): ReactNode {
  return (
    <FirstDownloadPlaceholder
      skeleton={<ChartSkeleton />}
      failureTitle="Your results haven’t loaded"
    />
  );
}

interface EmptyChartProps {
  query: SeriesQuery;
  latestMeasurement: Measurement | undefined;
  hasPendingResult: boolean;
}

function EmptyChartContent({
  query,
  latestMeasurement,
  hasPendingResult,
}: EmptyChartProps): ReactNode {
  const { metric, period, today } = query;
  const measureAction = {
    label: 'Measure now',
    icon: Video,
    onPress: () => openCapture(metric),
  };

  if (hasPendingResult) {
    return (
      <EmptyState
        icon={Clock}
        color={metric}
        title="Your result is on its way"
        message="It joins the graph as soon as Leapmark can be reached."
      />
    );
  }
  if (!latestMeasurement) {
    return (
      <EmptyState
        icon={METRIC_DISPLAY[metric].icon}
        color={metric}
        title="Your graph starts here"
        message={`Measure your first ${METRIC_DISPLAY[metric].name.toLowerCase()} and watch the line climb.`}
        action={measureAction}
      />
    );
  }
  const latestValue = formatValueWithUnit(metric, getMeasurementValue(latestMeasurement));
  const latestDate = formatDayAndMonth(latestMeasurement.localDate, today);
  return (
    <EmptyState
      icon={CalendarDays}
      color={metric}
      title={`Nothing in the last ${period === '1y' ? 'year' : PERIOD_LABELS[period]}`}
      message={`Your last result was ${latestValue} on ${latestDate}.`}
      action={measureAction}
    />
  );
}

/** Shown when the period has no measurement. */
export function EmptyChart(props: EmptyChartProps): ReactNode {
  return (
    <PlaceholderCard>
      <EmptyChartContent {...props} />
    </PlaceholderCard>
  );
}
