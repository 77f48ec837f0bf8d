import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

import { FramePlayer, type FramePlayerState } from '@/video/FramePlayer';
import type { SourceVideo } from '@/video/timeline';

function configureVideoPlayer(videoPlayer: VideoPlayer): void {
  videoPlayer.muted = true;
  videoPlayer.audioMixingMode = 'mixWithOthers';
  videoPlayer.allowsExternalPlayback = false;
}

export function useFramePlayer({ uri, timeline }: SourceVideo): FramePlayer {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const videoPlayer = useVideoPlayer(uri, configureVideoPlayer);
  const player = useMemo(
    () => new FramePlayer(videoPlayer, timeline, Platform.OS),
    [videoPlayer, timeline],
  );

  useEffect(() => player.connect(), [player]);
  useEffect(
    () => navigation.addListener('transitionEnd', () => player.redrawFrame()),
    [navigation, player],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') player.redrawFrame();
    });
    return () => subscription.remove();
  }, [player]);

  return player;
}

/** Renders the caller again only when the selected value changes. */
export function usePlayerValue<Value>(
  player: FramePlayer,
  selectValue: (state: FramePlayerState) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () => selectValue(player.state));
}
