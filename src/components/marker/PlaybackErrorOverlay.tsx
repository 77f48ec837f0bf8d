import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { darkColors, spacing } from '@/theme';

/** Covers a picture that no longer follows the frame counter. */
export function PlaybackErrorOverlay({ onReload }: { onReload(): void }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <AppText role="alert" variant="secondary" align="center">
        The video stopped. Your marks are safe.
      </AppText>
      <Button
        label="Reload video"
        variant="secondary"
        icon={RotateCw}
        isCompact
        onPress={onReload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: darkColors.surface,
  },
});
