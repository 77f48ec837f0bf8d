import { PixelRatio } from 'react-native';

import { CARD_SIZE_PX } from '@/services/media/mediaServices';

/**
 * The card is laid out at the size of the exported image, one device pixel per image pixel, because
 * Android's capture scales a bitmap of the view instead of drawing it again.
 */
export function toPoints(imagePixels: number): number {
  return imagePixels / PixelRatio.get();
}

export const CARD_SIZE = {
  width: toPoints(CARD_SIZE_PX.width),
  height: toPoints(CARD_SIZE_PX.height),
};
