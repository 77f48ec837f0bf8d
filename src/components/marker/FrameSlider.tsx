import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { MIN_TOUCH_SIZE } from '@/theme';
import type { FramePlayer } from '@/video/FramePlayer';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  player: FramePlayer;
  gesture: PanGesture;
  /** How many frames a screen reader's swipe moves. */
  stepSize: number;
  /** 0 until the first layout. */
  width: number;
  onWidthChange(width: number): void;
}

/** The touch area and SVG canvas of a scrubber, which a screen reader adjusts without the gesture. */
export function FrameSlider({
  label,
  player,
  gesture,
  stepSize,
  width,
  onWidthChange,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const frameIndex = usePlayerValue(player, (state) => state.frameIndex);

  function handleAdjustAction({ nativeEvent }: AccessibilityActionEvent): void {
    player.stepBy(nativeEvent.actionName === 'increment' ? stepSize : -stepSize);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={player.lastFrameIndex}
        aria-valuenow={frameIndex}
        aria-valuetext={`Frame ${frameIndex}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjustAction}
        onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={MIN_TOUCH_SIZE}>
              {children}
            </Svg>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
