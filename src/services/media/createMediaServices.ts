import { deviceGallery } from './deviceGallery';
import { deviceImages } from './deviceImages';
import { fileMediaStore } from './fileMediaStore';
import type { MediaServices } from './mediaServices';
import { visionCamera } from './visionCamera';

export function createMediaServices(): MediaServices {
  return {
    camera: visionCamera,
    gallery: deviceGallery,
    images: deviceImages,
    mediaStore: fileMediaStore,
  };
}
