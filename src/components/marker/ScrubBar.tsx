import { scaleLinear } from 'd3-scale';
import { useMemo, useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Circle, Rect } from 'react-native-svg';

import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { useColors } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/theme';

import { FrameSlider } from './FrameSlider';
import type { MarkerProps } from './markerProps';
import { MarkOverlay } from './MarkOverlay';

const THUMB_RADIUS = 11;
const TRACK_HEIGHT = 6;

/** The whole video as one bar. A touch jumps there and a drag follows the finger. */
export function ScrubBar({ metric, player, marks }: MarkerProps): ReactNode {
  const colors = useColors();
  const frameIndex = usePlayerValue(player, (state) => state.frameIndex);
  const [width, setWidth] = useState(0);
  const frameScale = useMemo(
    () => scaleLinear([0, player.lastFrameIndex], [THUMB_RADIUS, width - THUMB_RADIUS]),
    [player, width],
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('scrub-bar')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ x }) => {
          player.beginScrub();
          player.seekTo(frameScale.invert(x));
        })
        .onUpdate(({ x }) => player.seekTo(frameScale.invert(x)))
        .onFinalize(() => player.endScrub()),
    [player, frameScale],
  );

  return (
    <FrameSlider
      label="Position in video"
      player={player}
      gesture={gesture}
      stepSize={Math.ceil(player.lastFrameIndex / 50)}
      width={width}
      onWidthChange={setWidth}
    >
      <Rect
        y={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2}
        width={width}
        height={TRACK_HEIGHT}
        rx={TRACK_HEIGHT / 2}
        fill={colors.textSecondary}
        fillOpacity={0.28}
      />
      <MarkOverlay
        marks={marks}
        color={colors[metric]}
        rangeHeight={TRACK_HEIGHT}
        getFrameX={frameScale}
      />
      <Circle
        cx={frameScale(frameIndex)}
        cy={MIN_TOUCH_SIZE / 2}
        r={THUMB_RADIUS}
        fill={colors.textPrimary}
      />
    </FrameSlider>
  );
}
