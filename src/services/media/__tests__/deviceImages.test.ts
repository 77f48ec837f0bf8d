import { createVideoPlayer } from 'expo-video';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFakeVideoPlayer } from '../../../../test/support/fakeVideoPlayer';
import { deviceImages } from '../deviceImages';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: ({ requestedTime }) => ({
      renderAsync: async () => ({
        saveAsync: async () => ({ uri: `file:///${requestedTime}.jpg` }),
      }),
    }),
  },
}));

afterEach(() => jest.useRealTimers());

describe('extractStill', () => {
  function mockPlayer() {
    const player = createFakeVideoPlayer({
      generateThumbnailsAsync: jest.fn(async ([requestedTime]) => [{ requestedTime }]),
      release: jest.fn(),
    });
    createVideoPlayer.mockReturnValueOnce(player);
    return player;
  }

  it('saves the frame at timeS once the source has loaded', async () => {
    const player = mockPlayer();

    const extraction = deviceImages.extractStill('file:///jump.mp4', 4.5);
    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
    player.emit('sourceLoad');

    expect(await extraction).toBe('file:///4.5.jpg');
  });

  it('releases the player when the video yields no frame', async () => {
    const player = mockPlayer();
    player.generateThumbnailsAsync.mockResolvedValue([]);

    const extraction = deviceImages.extractStill('file:///jump.mp4', 4.5);
    player.emit('sourceLoad');

    await expect(extraction).rejects.toThrow('has no frame at timeS 4.5');
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('times out when the decoder stalls', async () => {
    jest.useFakeTimers();
    const player = mockPlayer();
    player.generateThumbnailsAsync.mockReturnValue(new Promise(() => {}));

    const extraction = deviceImages.extractStill('file:///jump.mp4', 4.5);
    player.emit('sourceLoad');
    await jest.advanceTimersByTimeAsync(0);
    jest.runAllTimers();

    await expect(extraction).rejects.toThrow('timed out');
  });
});

describe('captureCard', () => {
  beforeEach(() => {
    captureRef.mockResolvedValue(
      Platform.OS === 'ios' ? '/cache/card.jpg' : 'file:///cache/card.jpg',
    );
  });

  it.each([2, 3])('requests 1080 × 1920 pixels at pixel ratio %s', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const nativeScale = Platform.OS === 'ios' ? pixelRatio : 1;

    await deviceImages.captureCard({ current: {} });

    const [, { width, height }] = captureRef.mock.lastCall;
    expect([width * nativeScale, height * nativeScale]).toEqual([1080, 1920]);
  });

  it('returns a file URI', async () => {
    expect(await deviceImages.captureCard({ current: {} })).toBe('file:///cache/card.jpg');
  });
});
