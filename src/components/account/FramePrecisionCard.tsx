import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Row } from '@/components/ui';
import { calculateFramePrecision } from '@/logic/calculation';
import { formatFrameRate, formatValueWithUnit } from '@/logic/valueFormat';
import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

const FRAME_RATES = [30, 60, 120, 240] as const;
const EXAMPLE_FLIGHT_TIME_S = 0.5;

function calculatePrecisionCm(fps: number): number {
  const frameEnd = fps * EXAMPLE_FLIGHT_TIME_S;
  return calculateFramePrecision({ metric: 'standing', fps, frameStart: 0, frameEnd });
}

export function FramePrecisionCard(): ReactNode {
  const styles = useStyles(createStyles);
  const maxPrecisionCm = calculatePrecisionCm(FRAME_RATES[0]);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">More frames, more precision</AppText>
        <AppText variant="secondary" color="textSecondary">
          A mark that is one frame off changes a half-second jump by about:
        </AppText>
      </View>
      {FRAME_RATES.map((fps) => {
        const precisionCm = calculatePrecisionCm(fps);
        return (
          <Row key={fps} accessible>
            <AppText variant="secondary" color="textSecondary" style={styles.label}>
              {formatFrameRate(fps)}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * precisionCm) / maxPrecisionCm}%` }]} />
            </View>
            <AppText variant="secondaryStrong" align="right" style={styles.label}>
              {formatValueWithUnit('standing', precisionCm)}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    label: { minWidth: '22%' },
    track: { flex: 1 },
    bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
  });
