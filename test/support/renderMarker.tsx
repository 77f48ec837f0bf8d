import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createVideoPlayer } from 'expo-video';
import { createRef, useImperativeHandle, useState } from 'react';

import { FrameMarkerScreen } from '@/components/marker/FrameMarkerScreen';

import { createFakeVideoPlayer } from './fakeVideoPlayer';
import { createTimeline } from './videoFixtures';

/** Renders the frame marker alone, on a constant-rate video described by `timeline`. */
export async function renderMarker({
  metric = 'standing',
  timeline = {},
  isRecordedInApp = false,
  playerStatus = 'readyToPlay',
} = {}) {
  const videoPlayer = createFakeVideoPlayer({ status: playerStatus });
  createVideoPlayer.mockReturnValueOnce(videoPlayer);
  const video = { uri: 'file:///clip.mp4', timeline: createTimeline(timeline), isRecordedInApp };
  const onSubmit = jest.fn();
  const routeRef = createRef();

  function MarkerRoute() {
    const [savedCount, setSavedCount] = useState(0);
    useImperativeHandle(routeRef, () => ({ setSavedCount }));
    return <FrameMarkerScreen {...{ metric, video, savedCount, onSubmit }} isSubmitting={false} />;
  }

  const routeContext = getMockContext({ _layout: () => <Stack />, index: MarkerRoute });
  render(<ExpoRoot context={routeContext} location="/" />);
  await screen.findByRole('button', { name: 'Play' });
  return {
    videoPlayer,
    onSubmit,
    startNextAttempt: () => act(() => routeRef.current.setSavedCount(1)),
  };
}
