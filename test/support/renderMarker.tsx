import { render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createVideoPlayer } from 'expo-video';
import { createContext, useContext } from 'react';

import { FrameMarkerScreen } from '@/components/marker/FrameMarkerScreen';

import { createFakeVideoPlayer } from './fakeVideoPlayer';
import { createTimeline } from './videoFixtures';

const PropsContext = createContext(null);

function MarkerRoute() {
  return <FrameMarkerScreen {...useContext(PropsContext)} />;
}

const routeContext = getMockContext({ _layout: () => <Stack />, index: MarkerRoute });

/** Renders the frame marker alone, on a constant-rate video described by `timeline`. */
export async function renderMarker({
  timeline = {},
  isRecordedInApp = false,
  playerStatus = 'readyToPlay',
  ...propOverrides
} = {}) {
  const videoPlayer = createFakeVideoPlayer({ status: playerStatus });
  createVideoPlayer.mockReturnValueOnce(videoPlayer);
  const props = {
    metric: 'standing',
    video: { uri: 'file:///clip.mp4', timeline: createTimeline(timeline), isRecordedInApp },
    isSubmitting: false,
    attemptIndex: 0,
    onSubmit: jest.fn(),
    ...propOverrides,
  };
  const createTree = (changedProps = {}) => (
    <PropsContext value={{ ...props, ...changedProps }}>
      <ExpoRoot context={routeContext} location="/" />
    </PropsContext>
  );

  render(createTree());
  await screen.findByRole('button', { name: 'Play' });
  return {
    videoPlayer,
    onSubmit: props.onSubmit,
    updateProps: (changedProps) => screen.rerender(createTree(changedProps)),
  };
}
