import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { calculateDurationS } from '@/logic/calculation';
import { getMeasurementValue, type Measurement, type MeasurementInput } from '@/logic/measurement';
import { isBetterValue, isSprint } from '@/logic/metrics';
import { formatFlightTime, formatValueWithUnit } from '@/logic/valueFormat';
import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

/** Returns the flight time of a jump or the time of a sprint. */
export function formatDuration(input: MeasurementInput): string {
  const durationS = calculateDurationS(input);
  return isSprint(input.metric)
    ? formatValueWithUnit(input.metric, durationS)
    : formatFlightTime(durationS);
}

interface Props {
  savedMeasurement: Measurement;
  newInput: MeasurementInput;
}

/** Compares by duration, because only the server computes the value of `newInput`. */
export function ResultComparison({ savedMeasurement, newInput }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const { metric } = newInput;
  const isTie = formatDuration(newInput) === formatDuration(savedMeasurement);
  const isBetter =
    !isTie &&
    isBetterValue(metric, calculateDurationS(newInput), calculateDurationS(savedMeasurement));
  const [betterLabel, worseLabel] = isSprint(metric) ? ['Faster', 'Slower'] : ['Higher', 'Lower'];
  const differenceLabel = isBetter ? betterLabel : worseLabel;
  const durationLabel = isSprint(metric) ? 'over 10 m' : 'in the air';

  return (
    <Row align="stretch">
      <View accessible style={styles.tile}>
        <AppText variant="caption" color="textSecondary">
          Already saved
        </AppText>
        <AppText variant="number">
          {formatValueWithUnit(metric, getMeasurementValue(savedMeasurement))}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isSprint(metric)
            ? durationLabel
            : `${formatDuration(savedMeasurement)} ${durationLabel}`}
        </AppText>
      </View>
      <View accessible style={styles.tile}>
        <AppText variant="caption" color="textSecondary">
          This one
        </AppText>
        <AppText variant="number" color={isBetter ? 'success' : 'textPrimary'}>
          {isTie ? 'The same' : differenceLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDuration(newInput)} ${durationLabel}`}
        </AppText>
      </View>
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      padding: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.background,
    },
  });
