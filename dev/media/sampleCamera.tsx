import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useLocalSearchParams } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { createIncomingFile } from '@/services/media/mediaPaths';
import type { CameraPreviewProps, VideoCamera } from '@/services/media/mediaServices';

import { arePermissionsDenied, getCameraFps } from './standInSettings';

const JUMP_CLIP = Asset.fromModule(require('../clips/jump.mp4'));
const SPRINT_CLIP = Asset.fromModule(require('../clips/sprint.mp4'));

async function createTemporaryCopy(clip: Asset): Promise<string> {
  if (Platform.OS === 'web') return clip.uri;
  return (await File.downloadFileAsync(clip.uri, createIncomingFile('.mp4'))).uri;
}

function SamplePreview({
  ref,
  isActive,
  onReadyChange,
  onFrameRateSelect,
}: CameraPreviewProps): ReactNode {
  const clip = useLocalSearchParams().metric === 'sprint10' ? SPRINT_CLIP : JUMP_CLIP;
  const player = useVideoPlayer(clip.uri, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.loop = true;
  });
  const finishRecordingRef = useRef<() => void>(undefined);

  const reportReady = useEffectEvent(() => {
    onFrameRateSelect(getCameraFps());
    onReadyChange(true);
  });
  useEffect(() => reportReady(), []);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationS, onStart) {
      player.replay();
      player.play();
      onStart();
      await new Promise<void>((resolve) => {
        finishRecordingRef.current = resolve;
        setTimeout(resolve, maxDurationS * 1000);
      });
      player.pause();
      return createTemporaryCopy(clip);
    },
    stopRecording: async () => finishRecordingRef.current?.(),
  }));

  if (!isActive) return null;
  return (
    <VideoView player={player} nativeControls={false} contentFit="cover" style={styles.preview} />
  );
}

/** Stands in for the camera in Expo Go and the browser: every recording is the metric's sample clip. */
export const sampleCamera: VideoCamera = {
  requestPermission: async () => !arePermissionsDenied(),
  Preview: SamplePreview,
};

const styles = StyleSheet.create({
  preview: { position: 'absolute', width: '100%', height: '100%' },
});
