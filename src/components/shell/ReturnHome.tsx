import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAuthUser } from '@/store/AuthContext';

/** Pops to Home, or to Welcome when signed out. `Redirect` would stack a second copy of that screen. */
export function ReturnHome(): null {
  const href = useAuthUser() ? '/' : '/welcome';
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
