import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { playImpactHaptic } from '@/services/haptics';
import { useColors, useStyles } from '@/store/ThemeContext';
import { BUTTON_HEIGHT, getTint, radius, spacing, type ThemeColors } from '@/theme';
import type { MarkKey } from '@/video/marks';

import type { MarkerProps } from './markerProps';
import { getMarkerText } from './markerText';

interface Props extends MarkerProps {
  markKey: MarkKey;
  disabled: boolean;
  onMark(markKey: MarkKey, frameIndex: number): void;
}

/** Marks the current frame. A set mark shows its frame number, which returns to that frame. */
export function MarkButton({ metric, player, marks, markKey, disabled, onMark }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { name } = getMarkerText(metric)[markKey];
  const frameIndex = marks[markKey];
  const markedStyle = { borderColor: colors[metric], backgroundColor: getTint(colors[metric]) };

  function handleMark(): void {
    onMark(markKey, player.pause());
    playImpactHaptic();
  }

  return (
    <View style={[styles.container, frameIndex !== null && markedStyle]}>
      <Touchable
        label={`Mark ${name}`}
        disabled={disabled}
        onPress={handleMark}
        style={[styles.segment, styles.mark]}
      >
        <AppText variant="secondaryStrong" align="center">{`Mark ${name}`}</AppText>
      </Touchable>
      {frameIndex !== null && (
        <Touchable
          label={`Go to ${name}, frame ${frameIndex}`}
          onPress={() => player.seekTo(frameIndex)}
          style={[styles.segment, styles.frameNumber]}
        >
          <AppText variant="caption" color="textSecondary">
            Frame
          </AppText>
          <AppText variant="secondaryStrong" color={metric}>
            {frameIndex}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      flexDirection: 'row',
      minHeight: BUTTON_HEIGHT,
      overflow: 'hidden',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    segment: { alignItems: 'center', justifyContent: 'center' },
    mark: { flex: 1 },
    frameNumber: {
      minWidth: '33%',
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
