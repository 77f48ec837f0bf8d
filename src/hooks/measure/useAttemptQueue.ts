import { useEffect, useMemo, useRef } from 'react';

import { logMediaError } from '@/services/media/logMediaError';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import type { Attempt } from './attempt';

export interface AttemptQueue {
  /** Stores the marks unsent. They are delivered on `saveAttempt`, or if the app closes first. */
  holdAttempt(attempt: Attempt): Promise<void>;
  saveAttempt(attempt: Attempt): Promise<void>;
  /** Rejects when the stored marks cannot be removed, in which case they are delivered. */
  discardHeldAttempt(): Promise<void>;
}

/** Moves attempts into and out of the outbox. */
export function useAttemptQueue(): AttemptQueue {
  const { mediaStore } = useServices();
  const { outbox, userId } = useSession();
  const heldItemIdRef = useRef<string | null>(null);

  useEffect(
    () => () => {
      if (heldItemIdRef.current) outbox.release(heldItemIdRef.current);
    },
    [outbox],
  );

  return useMemo(() => {
    async function appendAttempt(attempt: Attempt, isHeld: boolean): Promise<string> {
      const { saveRequest: request, temporaryStillUri } = attempt;
      const itemId = await outbox.append({ type: 'saveMeasurement', request }, { isHeld });
      if (temporaryStillUri) {
        await mediaStore.saveStill(userId, request.id, temporaryStillUri).catch(logMediaError);
      }
      return itemId;
    }

    function takeHeldItemId(): string | null {
      const itemId = heldItemIdRef.current;
      heldItemIdRef.current = null;
      return itemId;
    }

    return {
      async holdAttempt(attempt) {
        heldItemIdRef.current = await appendAttempt(attempt, true);
      },
      async saveAttempt(attempt) {
        const itemId = takeHeldItemId();
        if (itemId) outbox.release(itemId);
        else await appendAttempt(attempt, false);
      },
      async discardHeldAttempt() {
        const itemId = takeHeldItemId();
        if (itemId) await outbox.remove(itemId).finally(() => outbox.release(itemId));
      },
    };
  }, [mediaStore, outbox, userId]);
}
