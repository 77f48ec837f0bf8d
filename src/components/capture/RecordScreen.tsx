import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Notice, Screen, ScreenHeader, UnsavedChangesGuard } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useIsCameraActive } from '@/hooks/measure/useIsCameraActive';
import { useRecording } from '@/hooks/measure/useRecording';
import { isLowFrameRate } from '@/logic/calculation';
import { metricSchema } from '@/logic/metrics';
import { formatFrameRate } from '@/logic/valueFormat';
import type { CameraRecorder } from '@/services/media/mediaServices';
import { useServices } from '@/store/ServicesContext';
import { ThemeContext } from '@/store/ThemeContext';
import { darkColors, radius } from '@/theme';

import { CameraOverlay } from './CameraOverlay';
import { ShutterButton } from './ShutterButton';

const CAMERA_ERROR_MESSAGE =
  'The camera isn’t available. Close other apps that use it, or go back and pick from your gallery.';
const LOW_FRAME_RATE_MESSAGE =
  'This frame rate gives a rough result. For a precise one, film in your camera app’s slow-motion mode, then pick the video from your gallery.';

export function RecordScreen(): ReactNode {
  const metric = metricSchema.catch('standing').parse(useLocalSearchParams().metric);
  const { camera } = useServices();
  const recorderRef = useRef<CameraRecorder>(null);
  const recording = useRecording(recorderRef, metric);
  const isActive = useIsCameraActive();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [fps, setFps] = useState<number | null>(null);

  const isRecording = recording.status === 'recording';
  const isFrameRateLow = fps !== null && isLowFrameRate(fps);
  const errorMessage = hasCameraFailed ? CAMERA_ERROR_MESSAGE : recording.errorMessage;
  const frameRateBadge = fps !== null && (
    <Badge label={formatFrameRate(fps)} color={isFrameRateLow ? 'accent' : 'success'} />
  );

  function handleReadyChange(isReady: boolean): void {
    setIsCameraReady(isReady);
    if (isReady) setHasCameraFailed(false);
  }

  return (
    <ThemeContext value={darkColors}>
      {isActive && <StatusBar style="light" />}
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={METRIC_DISPLAY[metric].name} trailing={frameRateBadge} />}
        footer={<ShutterButton recording={recording} isCameraReady={isCameraReady} />}
      >
        <View style={styles.viewport}>
          <camera.Preview
            ref={recorderRef}
            isActive={isActive}
            onReadyChange={handleReadyChange}
            onFrameRateSelect={setFps}
            onError={() => setHasCameraFailed(true)}
          />
          <CameraOverlay
            metric={metric}
            elapsedS={isRecording ? recording.elapsedS : null}
            isCameraReady={isCameraReady}
          />
        </View>
        {errorMessage !== null && <Notice severity="error" message={errorMessage} />}
        {isFrameRateLow && <Notice severity="warning" message={LOW_FRAME_RATE_MESSAGE} />}
      </Screen>
      {isActive && (
        <UnsavedChangesGuard
          hasUnsavedChanges={recording.status !== 'idle'}
          title="Leave while recording?"
          message="This recording will be lost."
        />
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: darkColors.surface,
  },
});
