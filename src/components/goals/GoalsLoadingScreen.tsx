import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isSyncInterrupted } from '@/logic/sync/syncStatus';
import { useSession } from '@/store/SessionContext';

import { GoalCardSkeleton } from './GoalCard';

export function GoalsLoadingScreen(): ReactNode {
  const isUnreachable = isSyncInterrupted(useSyncStatus());
  const retry = useAsyncAction(useSession().sync);
  return (
    <Screen header={<ScreenHeader title="Goals" />}>
      {isUnreachable ? (
        <EmptyState
          icon={WifiOff}
          title="Your goals haven’t loaded"
          message={CONNECTION_ERROR_MESSAGE}
          action={{ label: 'Try again', isLoading: retry.isRunning, onPress: retry.run }}
        />
      ) : (
        <GoalCardSkeleton />
      )}
    </Screen>
  );
}
