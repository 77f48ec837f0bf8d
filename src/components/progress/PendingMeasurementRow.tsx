import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow } from '@/components/ui';
import { REJECTION_MESSAGES } from '@/constants/errorMessages';
import { formatTimeOfDay } from '@/logic/dateFormat';
import { formatFrameRate } from '@/logic/valueFormat';
import type { PendingMeasurement } from '@/sync/localView';
import { spacing } from '@/theme';

import { DeletableRow } from './DeletableRow';

interface Props {
  measurement: PendingMeasurement;
  onDelete(measurementId: string): Promise<void>;
}

function openUnsynced(): void {
  router.navigate('/unsynced');
}

/** Marks that wait for the server, or that it has rejected. Neither has a value yet. */
export function PendingMeasurementRow({ measurement, onDelete }: Props): ReactNode {
  const { id, measuredAt, fps, rejectionReason } = measurement;
  if (rejectionReason !== null) {
    return (
      <Card style={styles.card}>
        <ListRow
          icon={CircleAlert}
          iconColor="error"
          title="Not saved"
          subtitle={REJECTION_MESSAGES[rejectionReason]}
          onPress={openUnsynced}
        />
      </Card>
    );
  }

  const details = [formatTimeOfDay(measuredAt), formatFrameRate(fps)];
  return (
    <DeletableRow
      label={['Pending', ...details].join(', ')}
      onPress={openUnsynced}
      onDelete={() => onDelete(id)}
    >
      <ListRow
        icon={Clock}
        iconColor="textSecondary"
        title="Pending"
        subtitle={details.join(' · ')}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      />
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
