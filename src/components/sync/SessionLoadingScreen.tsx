import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark, EmptyState, Screen } from '@/components/ui';
import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useSession, useSessionValue } from '@/store/SessionContext';

/** Shown until the device knows whether the user has a profile. */
export function SessionLoadingScreen(): ReactNode {
  const session = useSession();
  const isUnreachable = useSessionValue(
    ({ isOnline, hasSyncFailed }) => !isOnline || hasSyncFailed,
  );
  return (
    <Screen contentStyle={styles.content}>
      {isUnreachable ? (
        <EmptyState
          icon={WifiOff}
          title="Your profile hasn’t loaded"
          message={CONNECTION_ERROR_MESSAGE}
          action={{ label: 'Try again', onPress: () => void session.sync() }}
        />
      ) : (
        <BrandMark size={96} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
