import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useVideoOutput,
  VisionCamera,
  type Recorder,
} from 'react-native-vision-camera';

import { createIncomingFile } from './mediaPaths';
import type { CameraPreviewProps, VideoCamera } from './mediaServices';

/** The session falls back to the nearest rate that the camera supports. */
const PREFERRED_FPS = 240;

function VisionCameraPreview({
  ref,
  isActive,
  onReadyChange,
  onFrameRateSelect,
  onError,
}: CameraPreviewProps): ReactNode {
  // The phone stands untouched while it records, and a screen lock would end the recording.
  useKeepAwake();
  // Multi-lens virtual cameras have no high-speed formats.
  const device = useCameraDevice('back', { physicalDevices: ['wide-angle'] });
  const videoOutput = useVideoOutput({ enableAudio: false, fileType: 'mp4' });
  const recorderRef = useRef<Recorder | null>(null);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationS, onStart) {
      const { uri } = createIncomingFile('.mp4');
      const recorder = await videoOutput.createRecorder({
        filePath: decodeURIComponent(new URL(uri).pathname),
        maxDuration: maxDurationS,
      });
      recorderRef.current = recorder;
      await new Promise((resolve, reject) => {
        recorder.startRecording(resolve, reject).then(onStart, reject);
      });
      return uri;
    },
    async stopRecording() {
      if (recorderRef.current?.isRecording) await recorderRef.current.stopRecording();
    },
  }));

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[videoOutput]}
      constraints={[{ fps: PREFERRED_FPS }]}
      enableNativeTapToFocusGesture
      onSessionConfigSelected={({ selectedFPS }) => {
        if (selectedFPS !== undefined) onFrameRateSelect(selectedFPS);
      }}
      onStarted={() => onReadyChange(true)}
      onStopped={() => onReadyChange(false)}
      onInterruptionStarted={() => onReadyChange(false)}
      onInterruptionEnded={() => onReadyChange(true)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const visionCamera: VideoCamera = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
  Preview: VisionCameraPreview,
};
