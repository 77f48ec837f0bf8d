import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { MAX_RECORDING_DURATION_S } from '@/hooks/measure/useRecording';
import { formatMinutesAndSeconds } from '@/logic/durationFormat';
import type { Metric } from '@/logic/metrics';
import { darkColors, radius, spacing } from '@/theme';

import { FRAMING_GUIDES } from './framingGuides';

/** The metrics whose athlete stays on one spot. */
const NARROW_GUIDE_METRICS: Metric[] = ['standing', 'reach'];

interface Props {
  metric: Metric;
  /** Null while not recording. */
  elapsedS: number | null;
  isCameraReady: boolean;
}

/** The framing guide, with the elapsed time or a hint on it. */
export function CameraOverlay({ metric, elapsedS, isCameraReady }: Props): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={[styles.guide, NARROW_GUIDE_METRICS.includes(metric) && styles.narrowGuide]} />
      {elapsedS === null ? (
        <View style={styles.pill}>
          <AppText variant="secondaryStrong" align="center">
            {isCameraReady ? FRAMING_GUIDES[metric].tips[0].title : 'Waiting for the camera…'}
          </AppText>
        </View>
      ) : (
        <Row accessible role="timer" style={styles.pill}>
          <View style={styles.recordingDot} />
          <AppText variant="number" style={styles.elapsedTime}>
            {formatMinutesAndSeconds(elapsedS)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            of {formatMinutesAndSeconds(MAX_RECORDING_DURATION_S)}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', padding: spacing.md, pointerEvents: 'none' },
  guide: {
    position: 'absolute',
    top: 60,
    bottom: spacing.xl,
    width: '90%',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: darkColors.textPrimary,
    opacity: 0.6,
  },
  narrowGuide: { width: '62%' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: darkColors.scrim,
  },
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: darkColors.error,
  },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});
