import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Notice, Row } from '@/components/ui';
import { REJECTION_MESSAGES, STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { openPaywall } from '@/hooks/navigation';
import { useDailyLimitConflict } from '@/hooks/sync/useDailyLimitConflict';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { formatValueWithUnit } from '@/logic/valueFormat';
import { useSession } from '@/store/SessionContext';
import type { OutboxItem } from '@/sync/outboxItem';

import { ConfirmedActionButton } from './ConfirmedActionButton';
import { OperationRow } from './OperationRow';
import { ResultComparison } from './ResultComparison';

function getReplaceTitle(measurement: Measurement): string {
  return `Replace ${formatValueWithUnit(measurement.metric, getMeasurementValue(measurement))}?`;
}

/** An operation that the server refused, with the cause and the user's choices. */
export function RejectedItemCard({ item }: { item: OutboxItem }): ReactNode {
  const { outbox } = useSession();
  const conflict = useDailyLimitConflict(item);
  const retry = useAsyncAction(() => outbox.retry(item));
  const { operation, rejectionReason } = item;

  return (
    <Card>
      <OperationRow operation={operation} trailing={<Badge label="Not saved" color="accent" />} />
      {rejectionReason && (
        <AppText variant="secondary" color="textSecondary">
          {REJECTION_MESSAGES[rejectionReason]}
        </AppText>
      )}
      {conflict && (
        <>
          <ResultComparison
            savedMeasurement={conflict.savedMeasurement}
            pendingInput={conflict.pendingInput}
          />
          <Button
            label="Upgrade to keep both"
            isCompact
            onPress={() => openPaywall('measurements')}
          />
        </>
      )}
      {retry.error !== null && <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />}
      <Row>
        <View style={styles.column}>
          <ConfirmedActionButton
            label="Discard"
            title={`Discard this ${operation.type === 'saveMeasurement' ? 'result' : 'change'}?`}
            message="It exists only on this phone, so it can’t be brought back."
            confirmLabel="Discard for good"
            onConfirm={() => outbox.remove(item.id)}
          />
        </View>
        <View style={styles.column}>
          {conflict ? (
            <ConfirmedActionButton
              label="Replace"
              title={getReplaceTitle(conflict.savedMeasurement)}
              message="Your saved result is deleted, and the new one takes its place."
              confirmLabel="Replace result"
              onConfirm={conflict.replaceSavedMeasurement}
            />
          ) : (
            <Button label="Try again" isCompact onPress={retry.run} />
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
