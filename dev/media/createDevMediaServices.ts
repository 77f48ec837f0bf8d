import { isRunningInExpoGo } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { deviceImages } from '@/services/media/deviceImages';
import { fileMediaStore } from '@/services/media/fileMediaStore';
import type { Gallery, MediaServices, VideoCamera } from '@/services/media/mediaServices';

import { browserGallery, browserImages, openBrowserVideo } from './browserMedia';
import { createMemoryMediaStore } from './memoryMediaStore';
import { sampleCamera } from './sampleCamera';

// These two adapters throw at import where their native module is absent, so they load on first use.
async function loadDeviceGallery(): Promise<Gallery> {
  return (await import('@/services/media/deviceGallery')).deviceGallery;
}

async function loadVisionCamera(): Promise<VideoCamera> {
  return (await import('@/services/media/visionCamera')).visionCamera;
}

const lazyVisionCamera: VideoCamera = {
  requestPermission: async () => (await loadVisionCamera()).requestPermission(),
  Preview: lazy(async () => ({ default: (await loadVisionCamera()).Preview })),
};

export function createDevMediaServices(): MediaServices {
  if (Platform.OS === 'web') {
    return {
      camera: sampleCamera,
      gallery: browserGallery,
      images: browserImages,
      mediaStore: createMemoryMediaStore(openBrowserVideo),
    };
  }
  return {
    camera: isRunningInExpoGo() ? sampleCamera : lazyVisionCamera,
    gallery: { pickVideo: async () => (await loadDeviceGallery()).pickVideo() },
    images: deviceImages,
    mediaStore: fileMediaStore,
  };
}
