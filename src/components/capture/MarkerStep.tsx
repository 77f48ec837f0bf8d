import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { FrameMarkerScreen } from '@/components/marker/FrameMarkerScreen';
import { useMeasureFlow, type OpenVideo } from '@/hooks/measure/useMeasureFlow';
import { useSubmitMarks } from '@/hooks/measure/useSubmitMarks';
import { useShowToast } from '@/store/ToastContext';

const DISCARD_ERROR_MESSAGE = 'That result couldn’t be discarded. You can delete it in Progress.';

/** Connects the frame marker to the measuring flow. */
export function MarkerStep({ video }: { video: OpenVideo }): ReactNode {
  const { savedCount, queue } = useMeasureFlow();
  const { submitMarks, isSubmitting, errorMessage } = useSubmitMarks(video.id);
  const showToast = useShowToast();

  // Discard, Back, a swipe and Android's back button all return here from Result.
  useFocusEffect(
    useCallback(() => {
      queue.discardHeldAttempt().catch(() => showToast({ message: DISCARD_ERROR_MESSAGE }));
    }, [queue, showToast]),
  );

  return (
    <FrameMarkerScreen
      metric={video.metric}
      video={video}
      savedCount={savedCount}
      isSubmitting={isSubmitting}
      errorMessage={errorMessage}
      onSubmit={({ input, stillTimeS }) => void submitMarks(input, stillTimeS)}
    />
  );
}
