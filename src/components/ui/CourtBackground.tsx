import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/store/ThemeContext';

const VIEW_BOX = { width: 390, height: 270 };
const THREE_POINT_LINE = 'M20 0V70A175 175 0 0 0 370 70V0';
const FREE_THROW_LANE = 'M135 0V150H255V0';
const FREE_THROW_CIRCLE = 'M135 150a60 60 0 1 0 120 0a60 60 0 1 0-120 0';

/** The glow and faint court lines behind a screen's header. */
export const CourtBackground = memo(function CourtBackground(): ReactNode {
  const { accent } = useColors();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={0}
            y2={VIEW_BOX.height}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={accent} stopOpacity={0.11} />
            <Stop offset={0.55} stopColor={accent} stopOpacity={0.04} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect {...VIEW_BOX} fill={`url(#${gradientId})`} />
        <Path
          d={THREE_POINT_LINE + FREE_THROW_LANE + FREE_THROW_CIRCLE}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
