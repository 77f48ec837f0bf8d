import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { darkColors } from '@/theme';

import { CARD_SIZE, toPoints } from './cardLayout';

/** Scales a child of `CARD_SIZE` to the available space, and rounds its corners on screen only. */
export function CardFrame({ children }: PropsWithChildren): ReactNode {
  const [scale, setScale] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CARD_SIZE.width, layout.height / CARD_SIZE.height));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        {children}
        <View style={[styles.frame, styles.outline]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { ...CARD_SIZE, position: 'absolute', overflow: 'hidden', borderRadius: toPoints(72) },
  outline: { borderWidth: toPoints(5), borderColor: darkColors.border, pointerEvents: 'none' },
});
