import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { formatCount } from '@/logic/valueFormat';
import { spacing } from '@/theme';

interface Props {
  /** What one item is called, such as "jump". */
  noun: string;
  itemCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Tells a free user how many items of a list precede the free window. */
export function HiddenHistoryCard({ noun, itemCount, style }: Props): ReactNode {
  if (itemCount === 0) return null;
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        icon={Lock}
        title={`${formatCount(itemCount, `older ${noun} is`, `older ${noun}s are`)} kept`}
        subtitle="See your full history with Pro"
        onPress={() => openPaywall('history')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
