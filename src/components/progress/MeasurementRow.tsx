import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, MetricValue, Row } from '@/components/ui';
import { openMeasurement } from '@/hooks/navigation';
import { formatTimeOfDay } from '@/logic/dateFormat';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { describeRecordStatus } from '@/logic/progress/progressText';
import { formatFlightTime, formatFrameRate, formatValueWithUnit } from '@/logic/valueFormat';

import { DeletableRow } from './DeletableRow';
import { RecordStatusBadge } from './RecordStatusBadge';

interface Props {
  measurement: Measurement;
  currentRecord: Measurement;
  onDelete(measurementId: string): Promise<void>;
}

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  currentRecord,
  onDelete,
}: Props): ReactNode {
  const { id, metric, isPR, measuredAt, flightTimeS, fps } = measurement;
  const value = getMeasurementValue(measurement);
  const details = [
    formatTimeOfDay(measuredAt),
    ...(flightTimeS === null ? [] : [`${formatFlightTime(flightTimeS)} in the air`]),
    formatFrameRate(fps),
  ];
  const label = [
    formatValueWithUnit(metric, value),
    ...(isPR ? [describeRecordStatus(measurement, currentRecord)] : []),
    ...details,
  ].join(', ');

  return (
    <DeletableRow label={label} onPress={() => openMeasurement(id)} onDelete={() => onDelete(id)}>
      <Row>
        <View style={styles.text}>
          <Row>
            <MetricValue metric={metric} value={value} />
            {isPR && <RecordStatusBadge measurement={measurement} currentRecord={currentRecord} />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </DeletableRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
