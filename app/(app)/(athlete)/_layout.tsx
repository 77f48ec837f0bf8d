import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntitlementSync } from '@/hooks/account/useEntitlementSync';
import { useMediaCleanup } from '@/hooks/measure/useMediaCleanup';

export const unstable_settings = { anchor: '(tabs)' };

/** Every screen in this group has a signed-in user with a profile. */
export default function AthleteLayout(): ReactNode {
  useEntitlementSync();
  useMediaCleanup();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
