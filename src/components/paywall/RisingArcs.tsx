import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/store/ThemeContext';
import { spacing } from '@/theme';

const LOWER_ARCS = 'M14 128Q42 60 70 128M82 128Q120 8 158 128';
const HIGHEST_ARC = 'M170 128Q228-68 286 128';
const LIMIT_LINE = 'M4 60H296';
const FLOOR_MARKS = 'M4 137H24M66 137H86M154 137H174M276 137H296';

/** Three flight arcs, of which the last rises through a dashed limit. It grows with the free space. */
export function RisingArcs(): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 300 140"
        fill="none"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={LIMIT_LINE}
          stroke={colors.textSecondary}
          strokeOpacity={0.5}
          strokeDasharray="5 6"
        />
        <Path
          d={LOWER_ARCS}
          stroke={colors.textSecondary}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
        />
        <Path d={HIGHEST_ARC} fill={`url(#${gradientId})`} stroke={colors.accent} strokeWidth={4} />
        <Path d={FLOOR_MARKS} stroke={colors.textPrimary} strokeWidth={3} />
        <Circle cx={228} cy={12} r={7} fill={colors.personalRecord} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: 84,
    maxHeight: 150,
    marginBottom: spacing.sm,
  },
});
