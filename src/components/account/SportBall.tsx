import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Sport } from '@/logic/profile';
import { useColors, useStyles } from '@/store/ThemeContext';
import { getTint, radius, type ThemeColors } from '@/theme';

const BALL_SIZE = 38;
const STROKE_WIDTH = 1.4;
const BASKETBALL_SEAMS = 'M2 12H22M12 2V22M5 5a10 10 0 0 1 0 14M19 5a10 10 0 0 0 0 14';

export function SportBall({ sport }: { sport: Sport }): ReactNode {
  const { accent } = useColors();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.tile}>
      {sport === 'volleyball' ? (
        <Volleyball size={BALL_SIZE} color={accent} strokeWidth={STROKE_WIDTH} />
      ) : (
        <Svg
          width={BALL_SIZE}
          height={BALL_SIZE}
          viewBox="0 0 24 24"
          fill="none"
          stroke={accent}
          strokeWidth={STROKE_WIDTH}
        >
          <Circle cx={12} cy={12} r={10} />
          <Path d={BASKETBALL_SEAMS} />
        </Svg>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: getTint(colors.accent),
    },
  });
