import type { ReactNode } from 'react';

import { SignedInNavigator } from '@/components/shell/SignedInNavigator';
import { ToastProvider } from '@/components/shell/ToastProvider';
import { useAuthUser } from '@/store/AuthContext';
import { MeasurementsProvider } from '@/store/MeasurementsContext';
import { SessionProvider } from '@/store/SessionContext';

export default function SignedInLayout(): ReactNode {
  const user = useAuthUser();
  if (!user) return null;
  return (
    <SessionProvider key={user.id} userId={user.id}>
      <MeasurementsProvider>
        <ToastProvider>
          <SignedInNavigator />
        </ToastProvider>
      </MeasurementsProvider>
    </SessionProvider>
  );
}
