import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Row, Touchable } from '@/components/ui';
import { useStyles } from '@/store/ThemeContext';
import type { Toast } from '@/store/ToastContext';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing, type ThemeColors } from '@/theme';

import { TAB_BAR_HEIGHT } from './TabBar';

/** Clears the tab bar and the sync banner above it. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + MIN_TOUCH_SIZE + spacing.sm;

interface Props {
  toast: Toast;
  onActionPress(): void;
}

export function ToastView({ toast, onActionPress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <AppText variant="secondary" color="background" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable label={toast.action.label} onPress={onActionPress} style={styles.action}>
          <AppText variant="bodyStrong" color="background">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      minHeight: BUTTON_HEIGHT,
      borderRadius: radius.md,
      backgroundColor: colors.textPrimary,
    },
    message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
  });
