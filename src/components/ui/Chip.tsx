import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors, useStyles } from '@/store/ThemeContext';
import {
  getTint,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  type ColorToken,
  type ThemeColors,
} from '@/theme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

/** Keeps the four metric chips on one row of the narrowest phone. */
const MAX_CHIP_FONT_SCALE = 1.2;

interface Props extends Omit<TouchableProps, 'children'> {
  isSelected: boolean;
  color?: ColorToken;
}

/** One option of a single choice. Chips grow to fill their `ChipGroup`. */
export function Chip({ isSelected, color = 'accent', style, ...touchableProps }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const selectedStyle = { borderColor: colors[color], backgroundColor: getTint(colors[color]) };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && selectedStyle, style]}
      {...touchableProps}
    >
      <AppText
        maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        variant={isSelected ? 'secondaryStrong' : 'secondary'}
        color={isSelected ? color : 'textSecondary'}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    chip: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
