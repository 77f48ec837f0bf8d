import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { REJECTION_MESSAGES } from '@/constants/errorMessages';
import { navigateBack, openPaywall } from '@/hooks/navigation';
import type { RejectionReason } from '@/logic/rejection';
import { useMeasurements } from '@/store/MeasurementsContext';

interface Props {
  measurementId: string;
  /** Null when the server was unreachable. */
  reason: RejectionReason | null;
  onRetry(): void;
}

export function CardProblem({ measurementId, reason, onRetry }: Props): ReactNode {
  const { pendingMeasurements } = useMeasurements();
  const pendingMeasurement = pendingMeasurements.find(({ id }) => id === measurementId);

  if (pendingMeasurement?.rejectionReason) {
    return (
      <EmptyState
        icon={CircleAlert}
        color="error"
        title="This result isn’t saved yet"
        message={REJECTION_MESSAGES[pendingMeasurement.rejectionReason]}
        action={{ label: 'See your options', onPress: () => router.replace('/unsynced') }}
      />
    );
  }
  if (reason === null) {
    return (
      <EmptyState
        icon={CloudOff}
        title="A card needs a connection"
        message="Your result is safe. Check your connection and try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (reason === 'card_limit_exceeded') {
    return (
      <EmptyState
        icon={Lock}
        title="No cards left this month"
        message={REJECTION_MESSAGES[reason]}
        action={{ label: 'Get unlimited cards', onPress: () => openPaywall('cards') }}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      color="error"
      title="This card can’t be made"
      message={REJECTION_MESSAGES[reason]}
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
