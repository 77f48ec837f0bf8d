import { captureRef } from 'react-native-view-shot';

import { CARD_SIZE_PX, type Gallery, type ImageService } from '@/services/media/mediaServices';
import type { ByteSource } from '@/video/byteSource';
import { VideoError } from '@/video/videoError';

import { arePermissionsDenied } from './standInSettings';

export async function openBrowserVideo(uri: string): Promise<ByteSource> {
  const blob = await (await fetch(uri)).blob();
  return {
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Accepts any file, so that bad ones can be tried too. */
function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.body.appendChild(document.createElement('input'));
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

/** Resolves once the element has a frame or an `error`. */
function loadVideoElement(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.onloadeddata = video.onerror = () => resolve(video);
    video.preload = 'auto';
    video.src = uri;
  });
}

export const browserGallery: Gallery = {
  async pickVideo() {
    if (arePermissionsDenied()) return { status: 'denied' };
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };

    const uri = URL.createObjectURL(file);
    const video = await loadVideoElement(uri);
    // Unlike a phone's player, Chromium plays only the audio of such a file and reports no error.
    if (!video.error && video.videoWidth === 0) {
      throw new VideoError('unsupported_codec', `${file.name} has no picture in this browser`);
    }
    return { status: 'picked', uri };
  },
};

export const browserImages: ImageService = {
  async extractStill(videoUri, timeS) {
    const video = await loadVideoElement(videoUri);
    if (video.error) throw new Error(`videoUri ${videoUri} failed: ${video.error.message}`);
    await new Promise((resolve) => {
      video.onseeked = resolve;
      video.currentTime = timeS;
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },

  async captureCard(viewRef) {
    if (!(viewRef.current instanceof HTMLElement)) throw new TypeError('viewRef has no element');
    // view-shot's browser build misplaces text under a scaled ancestor, which the preview has.
    const clone = document.body.appendChild(viewRef.current.cloneNode(true));
    try {
      return await captureRef(
        { current: clone },
        { ...CARD_SIZE_PX, format: 'jpg', result: 'data-uri' },
      );
    } finally {
      document.body.removeChild(clone);
    }
  },

  /** Downloads the image. */
  async shareImage(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'Leapmark.jpg' }).click();
  },
};
