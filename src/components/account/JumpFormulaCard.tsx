import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { AppText, Card, Row } from '@/components/ui';
import { useColors } from '@/store/ThemeContext';
import { fontFamily, typography } from '@/theme';

export function JumpFormulaCard(): ReactNode {
  const colors = useColors();
  const labelProps = {
    fill: colors.textPrimary,
    fontFamily: fontFamily.numberBold,
    fontSize: typography.body.fontSize,
  };
  return (
    <Card>
      <Row accessible aria-label="Jump height equals g times flight time squared, over 8" gap="lg">
        <Svg width={112} height={76} fill="none" strokeLinecap="round">
          <Path d="M10 60Q56-52 102 60" stroke={colors.accent} strokeWidth={3} />
          <Path
            d="M56 11V54M24 68H45M67 68H88"
            stroke={colors.textSecondary}
            strokeDasharray="3 4"
          />
          <Path d="M2 68H18M94 68H110" stroke={colors.textPrimary} strokeWidth={3} />
          <Text x={62} y={42} {...labelProps}>
            h
          </Text>
          <Text x={56} y={73} textAnchor="middle" {...labelProps}>
            t
          </Text>
        </Svg>
        <View style={styles.formula}>
          <AppText variant="secondary" color="textSecondary">
            Jump height
          </AppText>
          <AppText variant="number">h = g × t² ÷ 8</AppText>
        </View>
      </Row>
      <AppText variant="secondary" color="textSecondary">
        Your time in the air (t) is the number of frames between your marks divided by the frame
        rate. Gravity (g) is 9.81&nbsp;m/s², so half a second in the air is 30.7&nbsp;cm.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  formula: { flex: 1 },
});
