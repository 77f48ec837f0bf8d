import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { AppText, MetricValue, RecordBadge, SectionLabel } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import type { SubmittedResult } from '@/hooks/measure/attempt';
import { COUNT_UP_DURATION_MS, useCountUp } from '@/hooks/measure/useCountUp';
import { useToday } from '@/hooks/useToday';
import { formatDayAndMonth } from '@/logic/dateFormat';
import { formatComparison } from '@/logic/measure/resultSummary';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { isBetterValue, type Metric } from '@/logic/metrics';
import { formatValueWithUnit } from '@/logic/valueFormat';
import { playSuccessHaptic } from '@/services/haptics';

function NewRecordBadge(): ReactNode {
  const scale = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    playSuccessHaptic();
    scale.set(withDelay(COUNT_UP_DURATION_MS / 2, withSpring(1, { dampingRatio: 0.5 })));
  }, [scale]);

  return (
    <Animated.View style={animatedStyle}>
      <RecordBadge label="New personal record" />
    </Animated.View>
  );
}

/** A screen reader gets the final value at once. */
function CountingValue({ metric, value }: { metric: Metric; value: number }): ReactNode {
  const displayedValue = useCountUp(value);
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`Result: ${formatValueWithUnit(metric, value)}`}
    >
      <View aria-hidden>
        <MetricValue metric={metric} value={displayedValue} variant="numberHero" color={metric} />
      </View>
    </View>
  );
}

interface Props {
  metric: Metric;
  result: SubmittedResult;
  previousRecord: Measurement | undefined;
}

/** Renders nothing when the cached record contradicts the server's `isPR`, and so is stale. */
function RecordComparison({ metric, result, previousRecord }: Props): ReactNode {
  const today = useToday();
  if (!previousRecord) return null;

  const value = getMeasurementValue(result);
  const recordValue = getMeasurementValue(previousRecord);
  if (isBetterValue(metric, value, recordValue) !== result.isPR) return null;

  const { localDate } = previousRecord;
  const recordDate = localDate === today ? 'today' : `on ${formatDayAndMonth(localDate, today)}`;
  return (
    <View accessible>
      <AppText align="center">{formatComparison(metric, value, recordValue)} your record</AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {formatValueWithUnit(metric, recordValue)}, set {recordDate}
      </AppText>
    </View>
  );
}

export function ResultValue(props: Props): ReactNode {
  const { metric, result } = props;
  return (
    <>
      {result.isPR && <NewRecordBadge />}
      <SectionLabel>{METRIC_DISPLAY[metric].name}</SectionLabel>
      <CountingValue metric={metric} value={getMeasurementValue(result)} />
      <RecordComparison {...props} />
    </>
  );
}
