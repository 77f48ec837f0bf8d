import type { ReactNode } from 'react';

import { MarkerStep } from '@/components/capture/MarkerStep';
import { ReturnHome } from '@/components/shell/ReturnHome';
import { useMeasureFlow } from '@/hooks/measure/useMeasureFlow';

export default function MarkerRoute(): ReactNode {
  const { video } = useMeasureFlow();
  if (!video) return <ReturnHome />;
  return <MarkerStep key={video.id} video={video} />;
}
