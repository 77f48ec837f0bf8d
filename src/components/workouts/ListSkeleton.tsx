import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { spacing } from '@/theme';

import { CardList } from './CardList';

export function ListSkeleton({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <CardList>
        {[0, 1, 2].map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton height={18} width="55%" />
            <Skeleton height={14} width="35%" />
          </View>
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
