import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

import type { ByteSource } from '@/video/byteSource';

export const CARD_SIZE_PX = { width: 1080, height: 1920 };

/** `uri` is a temporary copy that the app owns, never the gallery's own file. */
type GalleryResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface Gallery {
  pickVideo(): Promise<GalleryResult>;
}

export interface CameraRecorder {
  /** Resolves with a temporary file when the recording ends. Rejects when it ends without one. */
  recordVideo(maxDurationS: number, onStart: () => void): Promise<string>;
  stopRecording(): Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraRecorder>;
  isActive: boolean;
  /** Reports whether the camera can record. The system may take it away, as during a call. */
  onReadyChange(isReady: boolean): void;
  onFrameRateSelect(fps: number): void;
  onError(error: Error): void;
}

export interface VideoCamera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Each user's files on the device. A `save` method takes ownership of the temporary file `uri`. */
export interface MediaStore {
  /** Replaces the user's previous video, and returns the new video's id. */
  saveVideo(userId: string, uri: string): Promise<string>;
  /** Returns null when the video is gone. */
  getVideoUri(userId: string, videoId: string): string | null;
  openVideo(uri: string): Promise<ByteSource>;
  saveStill(userId: string, measurementId: string, uri: string): Promise<void>;
  /** Returns the URI of the measurement's still, or null when this device has none. */
  thumbnail(userId: string, measurementId: string): string | null;
  /** Returns the stored card's URI. */
  saveCard(userId: string, measurementId: string, uri: string): Promise<string>;
  /** Deletes every video, and the temporary files that no `save` method took. */
  deleteTemporaryFiles(): Promise<void>;
  /** Deletes the still and card of each measurement in `measurementIds` that has any. */
  deleteImages(userId: string, measurementIds: string[]): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

export interface ImageService {
  /** Returns a temporary JPEG of the frame at `timeS`. */
  extractStill(videoUri: string, timeS: number): Promise<string>;
  /** Returns a temporary JPEG of the view, of `CARD_SIZE_PX`. */
  captureCard(viewRef: RefObject<View | null>): Promise<string>;
  shareImage(uri: string): Promise<void>;
}

export interface MediaServices {
  camera: VideoCamera;
  gallery: Gallery;
  images: ImageService;
  mediaStore: MediaStore;
}
