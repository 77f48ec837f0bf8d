import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';

/** Two buttons of equal width, side by side. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const [firstButton, secondButton] = children;
  return (
    <Row>
      <View style={styles.column}>{firstButton}</View>
      <View style={styles.column}>{secondButton}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
