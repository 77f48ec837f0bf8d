import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { MeasureFlowProvider } from '@/hooks/measure/useMeasureFlow';

export default function MeasureLayout(): ReactNode {
  // On iOS, the parent stack takes a back swipe that this stack declines, and closes the whole flow.
  const isOnCapture = usePathname() === '/measure/capture';
  return (
    <MeasureFlowProvider>
      <Stack.Screen options={{ gestureEnabled: isOnCapture }} />
      <Stack screenOptions={{ headerShown: false }} />
    </MeasureFlowProvider>
  );
}
