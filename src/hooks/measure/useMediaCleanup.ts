import { useEffect, useRef } from 'react';

import { logMediaError } from '@/services/media/logMediaError';
import { useServices } from '@/store/ServicesContext';
import { useSession, useSessionValue } from '@/store/SessionContext';

/** Deletes the videos that a killed app left behind, and the images of removed measurements. */
export function useMediaCleanup(): void {
  const { mediaStore } = useServices();
  const { userId } = useSession();
  const measurements = useSessionValue(({ cache }) => cache.measurements.value);
  const outboxItems = useSessionValue(({ outbox }) => outbox.items);
  const previousQueuedIdsRef = useRef<string[]>([]);
  const cleanedIdsRef = useRef(new Set<string>());

  useEffect(() => void mediaStore.deleteTemporaryFiles().catch(logMediaError), [mediaStore]);

  useEffect(() => {
    const queuedIds = outboxItems.flatMap(({ operation }) =>
      operation.type === 'saveMeasurement' ? operation.request.id : [],
    );
    // A delivered item leaves the outbox only after the cache has its measurement.
    const discardedIds = previousQueuedIdsRef.current.filter(
      (id) => !queuedIds.includes(id) && !measurements?.some((stored) => stored.id === id),
    );
    previousQueuedIdsRef.current = queuedIds;

    // Each id costs a synchronous file system call, so a tombstone is handled once.
    const deletedIds = (measurements ?? [])
      .filter(({ id, deleted }) => deleted && !cleanedIdsRef.current.has(id))
      .map(({ id }) => id);
    deletedIds.forEach((id) => cleanedIdsRef.current.add(id));
    mediaStore.deleteImages(userId, [...discardedIds, ...deletedIds]).catch(logMediaError);
  }, [measurements, mediaStore, outboxItems, userId]);
}
