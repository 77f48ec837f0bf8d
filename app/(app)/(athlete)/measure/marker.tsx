import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { MarkerStep } from '@/components/capture/MarkerStep';
import { useMeasureFlow } from '@/hooks/measure/useMeasureFlow';

export default function MarkerRoute(): ReactNode {
  const { video } = useMeasureFlow();
  if (!video) return <Redirect href="/" />;
  return <MarkerStep key={video.id} video={video} />;
}
