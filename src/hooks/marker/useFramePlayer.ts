import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { FramePlayer, type FramePlayerState } from '@/video/FramePlayer';
import type { SourceVideo } from '@/video/timeline';

function configureVideoPlayer(videoPlayer: VideoPlayer): void {
  videoPlayer.muted = true;
  videoPlayer.audioMixingMode = 'mixWithOthers';
  videoPlayer.allowsExternalPlayback = false;
}

export function useFramePlayer({ uri, timeline }: SourceVideo): FramePlayer {
  const videoPlayer = useVideoPlayer(uri, configureVideoPlayer);
  const player = useMemo(
    () => new FramePlayer(videoPlayer, timeline, Platform.OS),
    [videoPlayer, timeline],
  );
  useEffect(() => player.connect(), [player]);
  return player;
}

/** Renders the caller again only when the selected value changes. */
export function usePlayerValue<Value>(
  player: FramePlayer,
  selectValue: (state: FramePlayerState) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () => selectValue(player.state));
}
