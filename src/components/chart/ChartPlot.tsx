import { memo, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Metric } from '@/logic/metrics';
import type { ChartLayout } from '@/logic/progress/chartLayout';
import type { Period } from '@/logic/progress/periods';
import { useColors } from '@/store/ThemeContext';

import { ChartGrid } from './ChartGrid';
import { ChartLabels } from './ChartLabels';
import { ChartMarkers } from './ChartMarkers';
import { SeriesLine } from './SeriesLine';

/** Above zero, so that a switch never shows an empty graph. */
const FADE_START_OPACITY = 0.35;
const FADE_DURATION_MS = 220;

interface Props {
  layout: ChartLayout;
  metric: Metric;
  period: Period;
}

/** Every layer that does not depend on the selection. It fades in on a new `metric` or `period`. */
export const ChartPlot = memo(function ChartPlot({ layout, metric, period }: Props): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(FADE_START_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useLayoutEffect(() => {
    opacity.set(
      withSequence(
        withTiming(FADE_START_OPACITY, { duration: 0 }),
        withTiming(1, { duration: FADE_DURATION_MS }),
      ),
    );
  }, [opacity, metric, period]);

  return (
    <Animated.View style={[styles.plot, fadeStyle]}>
      <ChartGrid layout={layout} />
      <SeriesLine layout={layout} color={colors[metric]} />
      <ChartMarkers layout={layout} metric={metric} />
      <ChartLabels layout={layout} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: 'none' },
});
