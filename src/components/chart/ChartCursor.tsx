import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartPoint } from '@/logic/progress/chartLayout';
import type { Box } from '@/logic/progress/geometry';
import { useColors, useStyles } from '@/store/ThemeContext';
import { radius, type ThemeColors } from '@/theme';

import { RecordSymbol } from './RecordSymbol';

const RING_SIZE = 22;

interface Props {
  point: ChartPoint;
  plot: Box;
}

export function ChartCursor({ point: { x, y, best }, plot }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { isPR, metric } = best.measurement;
  return (
    <>
      <View
        style={[styles.rule, { left: x - 0.5, top: plot.top, height: plot.bottom - plot.top }]}
      />
      <View
        testID="chart-cursor"
        style={[styles.ring, { left: x - RING_SIZE / 2, top: y - RING_SIZE / 2 }]}
      >
        {isPR ? (
          <RecordSymbol />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[metric] }]} />
        )}
      </View>
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    rule: {
      position: 'absolute',
      width: 1,
      backgroundColor: colors.textSecondary,
      pointerEvents: 'none',
    },
    ring: {
      position: 'absolute',
      width: RING_SIZE,
      height: RING_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.textPrimary,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    dot: { width: 10, height: 10, borderRadius: radius.pill },
  });
