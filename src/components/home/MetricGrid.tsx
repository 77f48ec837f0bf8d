import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { useMetricTiles } from '@/hooks/home/useMetricTiles';
import { METRICS } from '@/logic/metrics';
import { spacing } from '@/theme';

import { MetricTile } from './MetricTile';

export function MetricGrid(): ReactNode {
  const tiles = useMetricTiles();
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.metric} style={styles.cell}>
          <MetricTile {...tile} />
        </View>
      ))}
    </View>
  );
}

export function MetricGridSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading your results" style={styles.grid}>
      {METRICS.map((metric) => (
        <Card key={metric} style={styles.cell}>
          <Skeleton height={18} width="85%" />
          <Skeleton height={34} width="60%" />
          <Skeleton height={14} width="75%" />
          <Skeleton height={14} width="50%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Any basis between a third and a half of the row gives two equal columns.
  cell: { flexGrow: 1, flexBasis: '40%' },
});
