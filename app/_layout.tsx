import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { TodayProvider } from '@/components/shell/TodayProvider';
import { AuthProvider } from '@/store/AuthContext';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <AuthProvider>
        <TodayProvider>
          <RootNavigator />
        </TodayProvider>
      </AuthProvider>
    </AppShell>
  );
}
