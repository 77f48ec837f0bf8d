import { v4 as createUuid } from 'uuid';

import type { MediaStore } from '@/services/media/mediaServices';

interface StoredFile {
  kind: 'video' | 'still' | 'card';
  userId: string;
  id: string;
  uri: string;
}

export interface MemoryMediaStore extends MediaStore {
  /** Remove an entry to simulate a missing file. */
  files: StoredFile[];
}

/** A `MediaStore` that keeps URIs in memory. `openVideo` reads the bytes behind a URI. */
export function createMemoryMediaStore(openVideo: MediaStore['openVideo']): MemoryMediaStore {
  function findUri(kind: StoredFile['kind'], userId: string, id: string): string | null {
    const match = store.files.findLast(
      (file) => file.kind === kind && file.userId === userId && file.id === id,
    );
    return match?.uri ?? null;
  }

  async function deleteFiles(shouldDelete: (file: StoredFile) => boolean): Promise<void> {
    store.files = store.files.filter((file) => !shouldDelete(file));
  }

  const store: MemoryMediaStore = {
    files: [],
    openVideo,
    async saveVideo(userId, uri) {
      const id = createUuid();
      await deleteFiles((file) => file.kind === 'video' && file.userId === userId);
      store.files.push({ kind: 'video', userId, id, uri });
      return id;
    },
    async saveStill(userId, id, uri) {
      store.files.push({ kind: 'still', userId, id, uri });
    },
    async saveCard(userId, id, uri) {
      store.files.push({ kind: 'card', userId, id, uri });
      return uri;
    },
    getVideoUri: (userId, id) => findUri('video', userId, id),
    thumbnail: (userId, id) => findUri('still', userId, id),
    deleteTemporaryFiles: () => deleteFiles((file) => file.kind === 'video'),
    deleteImages: (userId, measurementIds) =>
      deleteFiles((file) => file.userId === userId && measurementIds.includes(file.id)),
    deleteUserFiles: (userId) => deleteFiles((file) => file.userId === userId),
  };
  return store;
}
