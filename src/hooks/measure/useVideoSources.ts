import { router } from 'expo-router';
import { useState } from 'react';

import { getVideoErrorMessage } from '@/constants/videoErrorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Metric } from '@/logic/metrics';
import { useServices } from '@/store/ServicesContext';

import { useOpenVideo } from './useOpenVideo';

export type SourceProblem =
  { type: 'camera_denied' | 'gallery_denied' } | { type: 'failed'; message: string };

export interface VideoSources {
  openCamera(): void;
  openGallery(): void;
  /** True from the opening of the gallery until the picked video has been copied and read. */
  isImporting: boolean;
  problem: SourceProblem | null;
}

export function useVideoSources(metric: Metric): VideoSources {
  const { camera, gallery } = useServices();
  const openVideo = useOpenVideo(metric);
  const [problem, setProblem] = useState<SourceProblem | null>(null);

  const cameraAction = useAsyncAction(async () => {
    try {
      const isGranted = await camera.requestPermission();
      setProblem(isGranted ? null : { type: 'camera_denied' });
      if (isGranted) router.navigate({ pathname: '/measure/record', params: { metric } });
    } catch {
      setProblem({ type: 'failed', message: 'The camera couldn’t be opened. Try again.' });
    }
  });

  const galleryAction = useAsyncAction(async () => {
    setProblem(null);
    try {
      const result = await gallery.pickVideo();
      if (result.status === 'denied') setProblem({ type: 'gallery_denied' });
      if (result.status === 'picked') {
        await openVideo({ temporaryUri: result.uri, isRecordedInApp: false });
      }
    } catch (error) {
      setProblem({ type: 'failed', message: getVideoErrorMessage(error) });
    }
  });

  return {
    openCamera: () => void cameraAction.run(),
    openGallery: () => void galleryAction.run(),
    isImporting: galleryAction.isRunning,
    problem,
  };
}
