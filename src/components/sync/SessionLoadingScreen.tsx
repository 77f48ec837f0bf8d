import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, EmptyState, Screen } from '@/components/ui';
import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isSyncInterrupted } from '@/logic/sync/syncStatus';
import { useSession, useSessionValue } from '@/store/SessionContext';

import { SignOutButton } from './SignOutButton';

const LOAD_FAILURE = {
  icon: HardDrive,
  title: 'Your data couldn’t be opened',
  message: 'Leapmark couldn’t read this phone’s storage. Nothing has been deleted.',
};
const CONNECTION_FAILURE = {
  icon: WifiOff,
  title: 'Your profile hasn’t loaded',
  message: CONNECTION_ERROR_MESSAGE,
};

/** Shown until the device knows whether the user has a profile. */
export function SessionLoadingScreen(): ReactNode {
  const session = useSession();
  const isLoaded = useSessionValue(({ isLoaded }) => isLoaded);
  const hasLoadFailed = useSessionValue(({ hasLoadFailed }) => hasLoadFailed);
  const isUnreachable = isSyncInterrupted(useSyncStatus()) && isLoaded;
  const retry = useAsyncAction(session.sync);

  if (hasLoadFailed || isUnreachable) {
    return (
      <Screen footer={<SignOutButton variant="ghost" />}>
        <EmptyState
          {...(hasLoadFailed ? LOAD_FAILURE : CONNECTION_FAILURE)}
          action={{ label: 'Try again', isLoading: retry.isRunning, onPress: retry.run }}
        />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.content}>
      <View accessible role="progressbar" aria-label="Loading your data">
        <BrandMark size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
