import { useEffect, useState, type RefObject } from 'react';

import { getVideoErrorMessage } from '@/constants/videoErrorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Metric } from '@/logic/metrics';
import { playImpactHaptic } from '@/services/haptics';
import type { CameraRecorder } from '@/services/media/mediaServices';
import { VideoError } from '@/video/videoError';

import { useOpenVideo } from './useOpenVideo';

export const MAX_RECORDING_DURATION_S = 120;
const INTERRUPTED_MESSAGE =
  'The recording was interrupted. Check that your phone has free space, then record again.';

export interface Recording {
  /** `busy` covers the camera's start, and the time from the stop until the video is open. */
  status: 'idle' | 'recording' | 'busy';
  elapsedS: number;
  errorMessage: string | null;
  startRecording(): void;
  stopRecording(): void;
}

function getErrorMessage(error: unknown): string | null {
  if (error === null) return null;
  return error instanceof VideoError ? getVideoErrorMessage(error) : INTERRUPTED_MESSAGE;
}

/** Records with `recorderRef` and opens each finished recording in the frame marker. */
export function useRecording(
  recorderRef: RefObject<CameraRecorder | null>,
  metric: Metric,
): Recording {
  const openVideo = useOpenVideo(metric);
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedS, setElapsedS] = useState(0);

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => setElapsedS((previousS) => previousS + 1), 1000);
    return () => clearInterval(timer);
  }, [isRecording]);

  function handleStart(): void {
    playImpactHaptic();
    setElapsedS(0);
    setIsRecording(true);
  }

  const record = useAsyncAction(async () => {
    const temporaryUri = await recorderRef.current
      ?.recordVideo(MAX_RECORDING_DURATION_S, handleStart)
      .finally(() => setIsRecording(false));
    if (temporaryUri) await openVideo({ temporaryUri, isRecordedInApp: true });
  });
  const stop = useAsyncAction(async () => recorderRef.current?.stopRecording());

  const inactiveStatus = record.isRunning ? 'busy' : 'idle';
  return {
    status: isRecording ? 'recording' : inactiveStatus,
    elapsedS,
    errorMessage: getErrorMessage(isRecording ? stop.error : record.error),
    startRecording: () => void record.run(),
    stopRecording: () => void stop.run(),
  };
}
