import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { RECORD_FILL_COLOR } from '@/theme/chartColors';

/** The record marker, for use outside the SVG layers. */
export function RecordSymbol(): ReactNode {
  const colors = useColors();
  return <View style={[styles.diamond, { borderColor: colors.personalRecord }]} />;
}

const styles = StyleSheet.create({
  diamond: {
    width: 8,
    height: 8,
    marginHorizontal: 2,
    borderWidth: 1.5,
    backgroundColor: RECORD_FILL_COLOR,
    transform: [{ rotate: '45deg' }],
  },
});
