import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionLoadingScreen } from '@/components/sync/SessionLoadingScreen';
import { useSessionValue } from '@/store/SessionContext';

/** Opens profile setup only when the server has confirmed that the user has no profile. */
export function SignedInNavigator(): ReactNode {
  const hasProfile = useSessionValue(({ cache }) => Boolean(cache.profile.value));
  const isReady = useSessionValue(
    ({ isLoaded, cache }) =>
      isLoaded && cache.profile.value !== undefined && cache.entitlement.value !== undefined,
  );

  if (!isReady) return <SessionLoadingScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(athlete)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}
