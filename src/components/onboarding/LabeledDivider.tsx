import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

export function LabeledDivider({ label }: { label: string }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    divider: { marginTop: spacing.xs },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  });
