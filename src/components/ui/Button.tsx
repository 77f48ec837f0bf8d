import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors, useStyles } from '@/store/ThemeContext';
import {
  BUTTON_HEIGHT,
  getTint,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  type ColorToken,
  type ThemeColors,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'ghost' | 'destructive';

const CONTENT_COLORS: Record<Variant, ColorToken> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  ghost: 'textSecondary',
  destructive: 'error',
};

interface Props extends Omit<TouchableProps, 'children'> {
  variant?: Variant;
  icon?: LucideIcon;
  isLoading?: boolean;
  isCompact?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  disabled,
  style,
  ...touchableProps
}: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
    },
    primary: { backgroundColor: colors.accent },
    secondary: {
      backgroundColor: colors.surfaceRaised,
      borderWidth: 1,
      borderColor: colors.border,
    },
    ghost: { minHeight: MIN_TOUCH_SIZE },
    destructive: { backgroundColor: getTint(colors.error) },
    compact: { minHeight: MIN_TOUCH_SIZE },
    loading: { opacity: 1 },
    label: { flexShrink: 1 },
  });
