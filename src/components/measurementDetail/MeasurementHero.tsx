import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordStatusBadge } from '@/components/progress/RecordStatusBadge';
import { AppText, MetricValue } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTimeOfDay } from '@/logic/dateFormat';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { formatValueWithUnit } from '@/logic/valueFormat';
import { spacing } from '@/theme';

interface Props {
  measurement: Measurement;
  currentRecord: Measurement;
}

export function MeasurementHero({ measurement, currentRecord }: Props): ReactNode {
  const today = useToday();
  const { metric, localDate, measuredAt, standingReachCm } = measurement;
  const value = getMeasurementValue(measurement);
  return (
    <View style={styles.hero}>
      <RecordStatusBadge measurement={measurement} currentRecord={currentRecord} />
      <MetricValue metric={metric} value={value} variant="numberHero" color={metric} />
      <AppText align="center">
        {formatRelativeDate(localDate, today)} · {formatTimeOfDay(measuredAt)}
      </AppText>
      {standingReachCm !== null && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {standingReachCm} cm standing reach +{' '}
          {formatValueWithUnit(metric, value - standingReachCm)} jump
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
