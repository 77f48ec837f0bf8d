import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '@/theme';
import { MARK_KEYS, type Marks } from '@/video/marks';

const TICK_WIDTH = 3;
const TICK_HEIGHT = 20;

interface Props {
  marks: Marks;
  color: string;
  rangeHeight: number;
  rangeOpacity?: number;
  getFrameX(frameIndex: number): number;
}

/** Draws each set mark on a scrubber, and the range between the two. */
export function MarkOverlay({
  marks,
  color,
  rangeHeight,
  rangeOpacity = 1,
  getFrameX,
}: Props): ReactNode {
  const { frameStart, frameEnd } = marks;
  return (
    <G fill={color}>
      {frameStart !== null && frameEnd !== null && frameStart < frameEnd && (
        <Rect
          x={getFrameX(frameStart)}
          y={(MIN_TOUCH_SIZE - rangeHeight) / 2}
          width={getFrameX(frameEnd) - getFrameX(frameStart)}
          height={rangeHeight}
          fillOpacity={rangeOpacity}
        />
      )}
      {MARK_KEYS.map((markKey) => {
        const frameIndex = marks[markKey];
        if (frameIndex === null) return null;
        return (
          <Rect
            key={markKey}
            x={getFrameX(frameIndex) - TICK_WIDTH / 2}
            y={(MIN_TOUCH_SIZE - TICK_HEIGHT) / 2}
            width={TICK_WIDTH}
            height={TICK_HEIGHT}
            rx={TICK_WIDTH / 2}
          />
        );
      })}
    </G>
  );
}
