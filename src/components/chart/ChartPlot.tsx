import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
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

/** Every layer that does not depend on the selection. It fades when `metric` or `period` changes. */
export const ChartPlot = memo(function ChartPlot({ layout, metric, period }: Props): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const seriesKey = `${metric}/${period}`;
  const shownSeriesKeyRef = useRef(seriesKey);

  useLayoutEffect(() => {
    if (seriesKey === shownSeriesKeyRef.current) return;
    shownSeriesKeyRef.current = seriesKey;
    opacity.set(
      withSequence(
        withTiming(FADE_START_OPACITY, { duration: 0 }),
        withTiming(1, { duration: FADE_DURATION_MS }),
      ),
    );
  }, [opacity, seriesKey]);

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
