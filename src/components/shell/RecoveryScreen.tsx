import type { ErrorBoundaryProps } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';

import { AppShell } from './AppShell';

/** Replaces the whole app, its root layout included, after an unexpected render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppShell>
      <Screen>
        <EmptyState
          icon={RotateCcw}
          title="Something went wrong"
          message="Everything you saved is safe. Restart Leapmark to carry on."
          action={{ label: 'Restart', onPress: () => void retry() }}
        />
      </Screen>
    </AppShell>
  );
}
