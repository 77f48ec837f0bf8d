import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import type { Measurement, MeasurementInput } from '@/logic/measurement';
import { compareResults, type ResultSummary } from '@/logic/sync/resultComparison';
import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

function ResultTile({
  label,
  value,
  caption,
  isBetter,
}: ResultSummary & { label: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="number" color={isBetter ? 'success' : 'textPrimary'}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  savedMeasurement: Measurement;
  pendingInput: MeasurementInput;
}

export function ResultComparison({ savedMeasurement, pendingInput }: Props): ReactNode {
  const { saved, pending } = compareResults(savedMeasurement, pendingInput);
  return (
    <Row align="stretch">
      <ResultTile label="Already saved" {...saved} />
      <ResultTile label="This one" {...pending} />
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
