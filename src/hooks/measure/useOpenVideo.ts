import { router, useNavigation } from 'expo-router';

import type { Metric } from '@/logic/metrics';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';
import { readVideoTimeline } from '@/video/readVideoTimeline';

import { useMeasureFlow } from './useMeasureFlow';

interface VideoSource {
  temporaryUri: string;
  isRecordedInApp: boolean;
}

/** Returns a function that stores a video, reads its frames and opens the frame marker. */
export function useOpenVideo(metric: Metric): (source: VideoSource) => Promise<void> {
  const { mediaStore } = useServices();
  const { userId } = useSession();
  const { setVideo, setSavedCount } = useMeasureFlow();
  const navigation = useNavigation();

  return async ({ temporaryUri, isRecordedInApp }) => {
    // A slow copy can end after the user has left, and must not replace a newer video.
    if (!navigation.isFocused()) return;

    const id = await mediaStore.saveVideo(userId, temporaryUri);
    const uri = mediaStore.getVideoUri(userId, id);
    if (uri === null) throw new Error(`videoId ${id} is missing from the media store`);
    const timeline = await readVideoTimeline(await mediaStore.openVideo(uri));

    setVideo({ id, metric, uri, timeline, isRecordedInApp });
    setSavedCount(0);
    if (navigation.isFocused()) router.push('/measure/marker');
  };
}
