import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { useMetricTiles } from '@/hooks/home/useMetricTiles';
import { useMeasurements } from '@/store/MeasurementsContext';
import { spacing } from '@/theme';

import { MetricTile } from './MetricTile';

export function MetricGrid(): ReactNode {
  const { isLoading } = useMeasurements();
  const tiles = useMetricTiles();
  return (
    <View
      accessible={isLoading}
      aria-label={isLoading ? 'Loading your results' : undefined}
      style={styles.grid}
    >
      {tiles.map((tile) => (
        <View key={tile.metric} style={styles.cell}>
          {isLoading ? <TileSkeleton /> : <MetricTile {...tile} />}
        </View>
      ))}
    </View>
  );
}

function TileSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton height={18} width="85%" />
      <Skeleton height={34} width="60%" />
      <Skeleton height={14} width="75%" />
      <Skeleton height={14} width="50%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Any basis between a third and a half of the row gives two equal columns.
  cell: { flexGrow: 1, flexBasis: '40%' },
});
