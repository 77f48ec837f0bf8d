import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh needs `require.context` in a file that exports only a component.
export function AppRouter(): ReactNode {
  return <ExpoRoot context={require.context('../app')} />;
}
