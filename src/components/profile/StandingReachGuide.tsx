import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AthleteFigure } from '@/components/illustration/AthleteFigure';
import { POSES } from '@/components/illustration/poses';
import { AppText, Row } from '@/components/ui';
import { useColors } from '@/store/ThemeContext';
import { getTint, spacing } from '@/theme';

const VIEW_BOX = { width: 92, height: 164 };
const RULER_TICKS_PATH = Array.from(
  { length: 18 },
  (_, tickIndex) => `M72 ${150 - tickIndex * 8.2}h${tickIndex % 3 === 2 ? 9 : 5}`,
).join('');

const INSTRUCTIONS = [
  'Stand next to a wall with your heels on the floor.',
  'Reach as high as you can with one hand.',
  'Measure from the floor to your fingertips.',
];

/** Shows how to measure a standing reach. */
export function StandingReachGuide({ height }: { height: number }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="lg">
      <View aria-hidden>
        <Svg
          width={(height * VIEW_BOX.width) / VIEW_BOX.height}
          height={height}
          viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect x={72} y={0} width={18} height={159} fill={getTint(colors.reach)} />
          <Path d={`M72 0V159${RULER_TICKS_PATH}`} stroke={colors.textSecondary} opacity={0.7} />
          <Path d="M6 11H72" stroke={colors.reach} strokeWidth={1.5} strokeDasharray="2 4" />
          <Path
            d="M14 17V153M9 23l5-6 5 6M9 147l5 6 5-6"
            fill="none"
            stroke={colors.reach}
            strokeWidth={2}
          />
          <AthleteFigure
            pose={POSES.standingReach}
            x={54}
            y={96}
            bodyColor={colors.textPrimary}
            uniformColor={colors.reach}
          />
          <Path d="M2 160H90" stroke={colors.textSecondary} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.instructions}>
        {INSTRUCTIONS.map((instruction, instructionIndex) => (
          <Row key={instruction} align="flex-start">
            <AppText variant="secondaryStrong" color="reach" style={styles.number}>
              {instructionIndex + 1}
            </AppText>
            <AppText variant="secondary" style={styles.instruction}>
              {instruction}
            </AppText>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  instructions: { flex: 1, gap: spacing.md },
  number: { minWidth: spacing.md },
  instruction: { flex: 1 },
});
