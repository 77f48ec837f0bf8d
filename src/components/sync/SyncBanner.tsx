import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { countProblems, getBannerMessage } from '@/logic/sync/syncStatus';
import { useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, spacing, type ThemeColors } from '@/theme';

/** A strip above the tab bar. It takes its own space in the layout, so it covers nothing. */
export function SyncBanner(): ReactNode {
  const styles = useStyles(createStyles);
  const status = useSyncStatus();
  const message = getBannerMessage(status);
  if (message === null) return null;

  const hasProblems = countProblems(status) > 0;
  const color = hasProblems ? 'accent' : 'textSecondary';
  return (
    <Touchable
      label={message}
      aria-live="polite"
      onPress={() => router.navigate('/unsynced')}
      style={styles.banner}
    >
      <Icon icon={hasProblems ? CloudAlert : CloudOff} color={color} />
      <AppText
        variant="secondary"
        color={hasProblems ? 'textPrimary' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </AppText>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    banner: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    message: { flex: 1 },
  });
