import { act, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';

import { createFakeVideoPlayer } from '../support/fakeVideoPlayer';
import { markFrames } from '../support/markFrames';
import { goBack, measureClip, pickClip, waitForPathname } from '../support/measureFlow';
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

describe('a decoder failure during marking', () => {
  beforeEach(async () => {
    const app = await launchApp();
    const videoPlayer = createFakeVideoPlayer();
    createVideoPlayer.mockReturnValueOnce(videoPlayer);
    await pickClip(app);
    await markFrames(1000, 1120);
    await act(async () => void videoPlayer.emit('statusChange', { status: 'error' }));
  });

  it('allows no mark without a picture', () => {
    expect(screen.getByRole('button', { name: 'Mark takeoff' })).toBeDisabled();
  });

  it('keeps the marks through a reload of the video', async () => {
    await pressButton('Reload video');

    expect(screen.getByRole('button', { name: 'Mark takeoff' })).toBeEnabled();
    expect(screen.getByText('0.500 s in the air')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks for marks that were not submitted', async () => {
    await pickClip(await launchApp());
    await markFrames(1000, 1120);

    await goBack();

    expect(await screen.findByText('Your marks will be lost.')).toBeOnTheScreen();
  });

  it('asks while Submit is in progress', async () => {
    const app = await launchApp();
    app.services.images.extractStill.mockReturnValue(new Promise(() => {}));
    await app.setOnline(false);
    await pickClip(app);
    await markFrames(1000, 1120);
    await pressButton('Submit');

    await goBack();

    expect(await screen.findByText('Your marks will be lost.')).toBeOnTheScreen();
  });

  it('asks at a second Back from Result', async () => {
    await measureClip(await launchApp());
    await goBack();

    await goBack();

    expect(await screen.findByText('Your marks will be lost.')).toBeOnTheScreen();
  });

  it('disables the back swipe in its own stack and in the parent stack', async () => {
    await pickClip(await launchApp());
    const stage = await screen.findByTestId('video-stage');

    const enclosingScreens = screen.UNSAFE_root.findAll(
      (node) => node.type === 'RNSScreen' && node.findAll((child) => child === stage).length > 0,
    );

    expect(enclosingScreens.slice(-2).map(({ props }) => props.gestureEnabled)).toEqual([
      false,
      false,
    ]);
  });
});
