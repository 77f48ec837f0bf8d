import { Directory, File, FileMode } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import { getImageDirectory, getTemporaryDirectories, getVideoDirectory } from './mediaPaths';
import type { MediaStore } from './mediaServices';

const STILL_FILE_NAME = 'still.jpg';
/** The share sheet shows this name. */
const CARD_FILE_NAME = 'Leapmark.jpg';

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function getExistingUri(file: File): string | null {
  return file.exists ? file.uri : null;
}

async function moveFile(sourceUri: string, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
}

function readFileBytes(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const fileMediaStore: MediaStore = {
  async saveVideo(userId, uri) {
    // AVFoundation needs the extension to recognize the container.
    const videoId = createUuid() + new File(uri).extension;
    deleteDirectory(getVideoDirectory(userId));
    await moveFile(uri, new File(getVideoDirectory(userId), videoId));
    return videoId;
  },

  getVideoUri(userId, videoId) {
    return getExistingUri(new File(getVideoDirectory(userId), videoId));
  },

  async openVideo(uri) {
    const file = new File(uri);
    return {
      size: file.size,
      readBytes: async (offset, length) => readFileBytes(file, offset, length),
    };
  },

  saveStill(userId, measurementId, uri) {
    return moveFile(uri, new File(getImageDirectory(userId), measurementId, STILL_FILE_NAME));
  },

  thumbnail(userId, measurementId) {
    return getExistingUri(new File(getImageDirectory(userId), measurementId, STILL_FILE_NAME));
  },

  async saveCard(userId, measurementId, uri) {
    const card = new File(getImageDirectory(userId), measurementId, CARD_FILE_NAME);
    await moveFile(uri, card);
    return card.uri;
  },

  async deleteTemporaryFiles() {
    getTemporaryDirectories().forEach(deleteDirectory);
  },

  async deleteImages(userId, measurementIds) {
    for (const measurementId of measurementIds) {
      deleteDirectory(new Directory(getImageDirectory(userId), measurementId));
    }
  },

  async deleteUserFiles(userId) {
    deleteDirectory(getVideoDirectory(userId));
    deleteDirectory(getImageDirectory(userId));
  },
};
