import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import {
  Badge,
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { countProblems, getInterruptionLabel, isSyncInterrupted } from '@/logic/sync/syncStatus';
import { useSession, useSessionValue } from '@/store/SessionContext';

import { DeviceProblemCards } from './DeviceProblemCards';
import { RejectedItemCard } from './RejectedItemCard';
import { WaitingItemList } from './WaitingItemList';

const SYNCED_EMPTY_STATE = {
  icon: CloudCheck,
  color: 'success',
  title: 'Everything is synced',
  message: 'Your results and workouts are saved to your account.',
  action: { label: 'Done', onPress: navigateBack },
} as const;

const INTERRUPTED_EMPTY_STATE = {
  icon: CloudOff,
  title: 'Nothing is waiting to sync',
  message: 'You can measure and log workouts without a connection. They sync when it returns.',
};

export function UnsyncedScreen(): ReactNode {
  const session = useSession();
  const status = useSyncStatus();
  const items = useSessionValue(({ outbox }) => outbox.items);
  const sync = useAsyncAction(session.sync);
  const rejectedItems = items.filter(({ rejectionReason }) => rejectionReason !== null);
  const unsentItems = items.filter(({ rejectionReason }) => rejectionReason === null);
  const hasProblems = countProblems(status) > 0;
  const isInterrupted = isSyncInterrupted(status);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Sync"
          trailing={isInterrupted && <Badge label={getInterruptionLabel(status)} icon={CloudOff} />}
        />
      }
      footer={
        status.isOnline &&
        status.hasSyncFailed && (
          <Button label="Sync now" icon={RefreshCw} isLoading={sync.isRunning} onPress={sync.run} />
        )
      }
    >
      {hasProblems && (
        <>
          <SectionLabel>Needs attention</SectionLabel>
          {rejectedItems.map((item) => (
            <RejectedItemCard key={item.id} item={item} />
          ))}
          <DeviceProblemCards />
        </>
      )}
      {unsentItems.length > 0 && (
        <>
          <SectionLabel>{isInterrupted ? 'Waiting to sync' : 'Syncing'}</SectionLabel>
          <WaitingItemList items={unsentItems} />
          {isInterrupted && (
            <Notice message="Your changes are safe on this phone. They sync by themselves when the connection returns." />
          )}
        </>
      )}
      {!hasProblems && unsentItems.length === 0 && (
        <EmptyState {...(isInterrupted ? INTERRUPTED_EMPTY_STATE : SYNCED_EMPTY_STATE)} />
      )}
    </Screen>
  );
}
