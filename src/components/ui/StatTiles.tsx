import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
  stats: { label: string; value: string }[];
}

export function StatTiles({ stats }: Props): ReactNode {
  return (
    <Row align="stretch" style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="number">{value}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
