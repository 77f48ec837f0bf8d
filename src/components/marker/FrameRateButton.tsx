import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { formatFrameRate } from '@/logic/valueFormat';
import { useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type ThemeColors } from '@/theme';

interface Props {
  fps: number;
  disabled: boolean;
  onPress(): void;
}

export function FrameRateButton({ fps, disabled, onPress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={`Frame rate, ${formatFrameRate(fps)}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="secondary">{formatFrameRate(fps)}</AppText>
      <Icon icon={ChevronDown} size="sm" />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
