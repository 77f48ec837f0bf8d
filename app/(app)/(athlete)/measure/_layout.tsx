import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { MeasureFlowProvider } from '@/hooks/measure/useMeasureFlow';

export default function MeasureLayout(): ReactNode {
  return (
    <MeasureFlowProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </MeasureFlowProvider>
  );
}
