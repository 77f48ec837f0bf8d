import { readFileSync } from 'node:fs';

import { useImperativeHandle } from 'react';

import { JUMP_CLIP_PATH } from './sampleClips';
import { createByteSource } from './videoFixtures';
import { createMemoryMediaStore } from '../../dev/media/memoryMediaStore';

/** In tests, a video's URI is its path on disk. */
async function openVideo(path) {
  return createByteSource(readFileSync(path));
}

/** A test reports camera events through `previewProps`, and ends a recording through `recording`. */
function createTestCamera() {
  const recorder = {
    recordVideo: (maxDurationS, onStart) =>
      new Promise((resolve, reject) => {
        camera.recording = { resolve, reject };
        onStart();
      }),
    stopRecording: async () => camera.recording.resolve(JUMP_CLIP_PATH),
  };
  const camera = {
    previewProps: null,
    recording: null,
    requestPermission: jest.fn().mockResolvedValue(true),
    Preview(props) {
      useImperativeHandle(props.ref, () => {
        camera.previewProps = props;
        return recorder;
      });
      return null;
    },
  };
  return camera;
}

export function createTestMediaServices() {
  return {
    camera: createTestCamera(),
    gallery: { pickVideo: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    images: {
      extractStill: jest.fn().mockResolvedValue('file:///still.jpg'),
      captureCard: jest.fn().mockResolvedValue('file:///card.jpg'),
      shareImage: jest.fn().mockResolvedValue(undefined),
    },
    mediaStore: createMemoryMediaStore(openVideo),
  };
}
