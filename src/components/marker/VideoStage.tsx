import { VideoView } from 'expo-video';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { usePlayerValue } from '@/hooks/marker/useFramePlayer';
import { useVideoZoom } from '@/hooks/marker/useVideoZoom';
import { ThemeContext } from '@/store/ThemeContext';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import type { FramePlayer } from '@/video/FramePlayer';
import type { SourceVideo } from '@/video/timeline';

import { PlaybackErrorOverlay } from './PlaybackErrorOverlay';

const PAN_STEP = 80;
const PAN_ACTIONS = [
  { name: 'panUp', label: 'Look higher', offset: { x: 0, y: PAN_STEP } },
  { name: 'panDown', label: 'Look lower', offset: { x: 0, y: -PAN_STEP } },
  { name: 'panLeft', label: 'Look left', offset: { x: PAN_STEP, y: 0 } },
  { name: 'panRight', label: 'Look right', offset: { x: -PAN_STEP, y: 0 } },
];

interface Props {
  player: FramePlayer;
  video: SourceVideo;
}

function FrameCounter({ player }: Pick<Props, 'player'>): ReactNode {
  const frameIndex = usePlayerValue(player, (state) => state.frameIndex);
  return (
    <View style={[styles.pill, styles.counter]}>
      <AppText variant="captionStrong" style={styles.counterText}>
        {`Frame ${frameIndex} / ${player.lastFrameIndex}`}
      </AppText>
    </View>
  );
}

/** The zoomable picture with its frame counter. It is dark in both themes. */
export function VideoStage({ player, video }: Props): ReactNode {
  const status = usePlayerValue(player, (state) => state.status);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const zoom = useVideoZoom({ width, height, videoAspectRatio: video.timeline.aspectRatio });

  function handlePanAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) zoom.panBy(action.offset);
  }

  return (
    <ThemeContext value={darkColors}>
      <View
        testID="video-stage"
        style={styles.stage}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
      >
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.video, zoom.style]}>
              <VideoView
                player={player.videoPlayer}
                contentFit="contain"
                nativeControls={false}
                allowsVideoFrameAnalysis={false}
                // Android's default surface does not follow transforms.
                surfaceType="textureView"
                style={styles.video}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        {status === 'loading' && (
          <ActivityIndicator aria-label="Loading video" color={darkColors.textSecondary} />
        )}
        <Row align="flex-start" justify="space-between" style={styles.overlay}>
          <FrameCounter player={player} />
          <Touchable
            label={zoom.isZoomed ? 'Reset zoom' : 'Zoom in'}
            accessibilityActions={
              zoom.isZoomed ? PAN_ACTIONS.map(({ name, label }) => ({ name, label })) : []
            }
            onAccessibilityAction={handlePanAction}
            onPress={() => zoom.toggleZoom({ x: width / 2, y: height })}
            style={styles.zoomButton}
          >
            <Row gap="xs" style={styles.pill}>
              <Icon icon={zoom.isZoomed ? ZoomOut : ZoomIn} size="sm" />
              <AppText
                variant="captionStrong"
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                style={styles.zoomHint}
              >
                {zoom.isZoomed ? 'Reset zoom' : 'Pinch to zoom'}
              </AppText>
            </Row>
          </Touchable>
        </Row>
        {status === 'interrupted' && (
          <PlaybackErrorOverlay onReload={() => player.reload(video.uri)} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: darkColors.surface,
  },
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
  pill: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: darkColors.scrim,
  },
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.sm,
    right: spacing.sm,
    gap: 0,
    pointerEvents: 'box-none',
  },
  counter: { marginTop: spacing.sm, pointerEvents: 'none' },
  counterText: { fontVariant: ['tabular-nums'] },
  zoomButton: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.sm },
  zoomHint: { flexShrink: 1 },
});
