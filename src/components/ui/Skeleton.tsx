import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/store/ThemeContext';
import { radius } from '@/theme';

interface Props {
  height: number;
  width?: DimensionValue;
}

/** A pulsing loading block. Reanimated skips the animation under reduced motion. */
export function Skeleton({ height, width = '100%' }: Props): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius.sm, backgroundColor: colors.surfaceRaised },
        animatedStyle,
      ]}
    />
  );
}
