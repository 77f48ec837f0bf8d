import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

/** One card whose children are rows with a divider between them. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {Children.map(children, (child, rowIndex) => (
        <View style={[styles.row, rowIndex > 0 && styles.divider]}>{child}</View>
      ))}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
    row: { paddingVertical: spacing.md },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
  });
