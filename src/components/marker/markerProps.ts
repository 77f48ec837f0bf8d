import type { Metric } from '@/logic/metrics';
import type { FramePlayer } from '@/video/FramePlayer';
import type { Marks } from '@/video/marks';

/** The props of every control that shows the marks. */
export interface MarkerProps {
  metric: Metric;
  player: FramePlayer;
  marks: Marks;
}
