import { act, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';

import { createFakeVideoPlayer } from '../support/fakeVideoPlayer';
import { markFrames } from '../support/markFrames';
import { goBack, pickClip, waitForPathname } from '../support/measureFlow';
import { launchApp, pressButton } from '../support/renderApp';

it('acceptance check 2: disables Submit when the landing is before the takeoff', async () => {
  await pickClip(await launchApp());

  await markFrames(1120, 1000);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Check your marks.')).toBeOnTheScreen();
});

it('names an unsupported codec and leads back to Capture', async () => {
  const app = await launchApp();
  createVideoPlayer.mockReturnValueOnce(
    createFakeVideoPlayer({ availableVideoTracks: [{ isSupported: false }], videoTrack: null }),
  );

  await pickClip(app);

  expect(await screen.findByText(/doesn’t support the video’s format/)).toBeOnTheScreen();
  await pressButton('Choose another video');
  await waitForPathname(app, '/measure/capture');
});

it('leads back to Capture when the decoder fails during marking', async () => {
  const app = await launchApp();
  const videoPlayer = createFakeVideoPlayer();
  createVideoPlayer.mockReturnValueOnce(videoPlayer);
  await pickClip(app);
  await markFrames(1000, 1120);

  await act(async () => void videoPlayer.emit('statusChange', { status: 'error' }));
  await pressButton('Choose another video');

  await waitForPathname(app, '/measure/capture');
});

it('asks before leaving marks that were not submitted', async () => {
  const app = await launchApp();
  await pickClip(app);
  await markFrames(1000, 1120);

  await goBack();

  expect(await screen.findByText('Your marks will be lost.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/measure/marker');
});
