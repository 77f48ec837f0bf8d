import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui';
import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isSyncInterrupted } from '@/logic/sync/syncStatus';
import { useSession } from '@/store/SessionContext';

interface Props {
  skeleton: ReactNode;
  failureTitle: string;
}

/** Stands in for data that this device has never downloaded: `skeleton`, or a retry after a failure. */
export function FirstDownloadPlaceholder({ skeleton, failureTitle }: Props): ReactNode {
  const isUnreachable = isSyncInterrupted(useSyncStatus());
  const retry = useAsyncAction(useSession().sync);
  if (!isUnreachable) return skeleton;
  return (
    <EmptyState
      icon={WifiOff}
      title={failureTitle}
      message={CONNECTION_ERROR_MESSAGE}
      action={{ label: 'Try again', isLoading: retry.isRunning, onPress: retry.run }}
    />
  );
}
