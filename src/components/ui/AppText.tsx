import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { MAX_FONT_SCALE, typography, type ColorToken, type TextVariant } from '@/theme';

/** These are already larger than any scaled body text, and would overflow the screen if scaled. */
const FIXED_SIZE_VARIANTS: TextVariant[] = ['numberHero', 'numberXLarge'];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={FIXED_SIZE_VARIANTS.includes(variant) ? 1 : MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, align && styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
