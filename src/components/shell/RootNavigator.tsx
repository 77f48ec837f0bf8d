import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuthUser } from '@/store/AuthContext';

/** The app's one authentication guard. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useAuthUser() !== null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
