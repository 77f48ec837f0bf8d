import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { getActiveMarkKey } from '@/video/marks';

import type { MarkerProps } from './markerProps';
import { getMarkerText } from './markerText';

export function MarkingRule({ metric, player, marks }: MarkerProps): ReactNode {
  const markKey = usePlayerValue(player, (state) => getActiveMarkKey(marks, state.frameIndex));
  return (
    <AppText variant="secondary" color="textSecondary" align="center">
      {getMarkerText(metric)[markKey].rule}
    </AppText>
  );
}
