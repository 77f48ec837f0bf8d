import { range } from 'd3-array';
import { useId, useMemo, useState, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { ClipPath, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '@/theme';

import { FrameSlider } from './FrameSlider';
import type { MarkerProps } from './markerProps';
import { MarkOverlay } from './MarkOverlay';

/** The distance between two frames on the ruler, in points. */
export const FRAME_SPACING = 8;
const MAJOR_TICK_INTERVAL = 5;
const HEIGHT = MIN_TOUCH_SIZE;

function createTickPath(frameIndex: number, x: number): string {
  const tickHeight = frameIndex % MAJOR_TICK_INTERVAL === 0 ? 22 : 10;
  return `M${x} ${(HEIGHT - tickHeight) / 2}v${tickHeight}`;
}

/** A ruler with one tick per frame, dragged under a fixed needle. */
export function FineScrubber({ metric, player, marks }: MarkerProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const clipId = useId();
  const frameIndex = usePlayerValue(player, (state) => state.frameIndex);
  const [width, setWidth] = useState(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('fine-scrubber')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => player.beginScrub())
        .onUpdate(({ translationX }) => {
          if (player.scrubBy(-translationX / FRAME_SPACING)) playSelectionHaptic();
        })
        .onFinalize(() => player.endScrub()),
    [player],
  );

  const centerX = width / 2;
  const getFrameX = (index: number): number => centerX + (index - frameIndex) * FRAME_SPACING;
  const tickCountPerSide = Math.floor(centerX / FRAME_SPACING);
  const visibleIndexes = range(
    Math.max(frameIndex - tickCountPerSide, 0),
    Math.min(frameIndex + tickCountPerSide, player.lastFrameIndex) + 1,
  );

  return (
    <FrameSlider
      label="Frame by frame"
      player={player}
      gesture={gesture}
      stepSize={1}
      width={width}
      onWidthChange={setWidth}
    >
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={width}
          y2={0}
        >
          <Stop offset={0} stopColor={colors.textSecondary} stopOpacity={0.05} />
          <Stop offset={0.5} stopColor={colors.textSecondary} />
          <Stop offset={1} stopColor={colors.textSecondary} stopOpacity={0.05} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Rect width={width} height={HEIGHT} rx={radius.md} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect
          width={width}
          height={HEIGHT}
          rx={radius.md}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path
          d={visibleIndexes.map((index) => createTickPath(index, getFrameX(index))).join('')}
          stroke={`url(#${gradientId})`}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <MarkOverlay
          marks={marks}
          color={colors[metric]}
          rangeHeight={HEIGHT}
          rangeOpacity={0.12}
          getFrameX={getFrameX}
        />
      </G>
      <Line
        x1={centerX}
        x2={centerX}
        y1={5}
        y2={HEIGHT - 5}
        stroke={colors[metric]}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </FrameSlider>
  );
}
