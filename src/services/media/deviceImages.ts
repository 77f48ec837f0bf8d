import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import pTimeout from 'p-timeout';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_SIZE_PX, type ImageService } from './mediaServices';

/** Result waits for the still, so a stalled decoder must not block it. */
const FRAME_TIMEOUT_MS = 5000;
const JPEG_QUALITY = 0.92;

async function generateFrame(player: VideoPlayer, timeS: number): Promise<VideoThumbnail> {
  // On iOS, a player returns no thumbnails until its source has loaded.
  await new Promise((resolve) => player.addListener('sourceLoad', resolve));
  const [frame] = await player.generateThumbnailsAsync([timeS], {
    maxWidth: CARD_SIZE_PX.height,
    maxHeight: CARD_SIZE_PX.height,
  });
  if (!frame) throw new Error(`The video has no frame at timeS ${timeS}`);
  return frame;
}

async function extractFrame(videoUri: string, timeS: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(videoUri);
  try {
    return await pTimeout(generateFrame(player, timeS), { milliseconds: FRAME_TIMEOUT_MS });
  } finally {
    player.release();
  }
}

export const deviceImages: ImageService = {
  async extractStill(videoUri, timeS) {
    const frame = await extractFrame(videoUri, timeS);
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  },

  async captureCard(viewRef) {
    // view-shot takes points and returns a path on iOS, but takes pixels and returns a URI on Android.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const output = await captureRef(viewRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      width: CARD_SIZE_PX.width / pixelsPerUnit,
      height: CARD_SIZE_PX.height / pixelsPerUnit,
    });
    return isIos ? `file://${output}` : output;
  },

  shareImage(uri) {
    return shareAsync(uri, { mimeType: 'image/jpeg', dialogTitle: 'Share your card' });
  },
};
