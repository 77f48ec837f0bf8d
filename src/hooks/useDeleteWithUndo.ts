import { useCallback } from 'react';

import { useSession } from '@/store/SessionContext';
import { useShowToast } from '@/store/ToastContext';
import type { Operation } from '@/sync/outboxItem';

/**
 * The returned function applies `deletion` locally at once, and sends it when the Undo toast times
 * out. It rejects when `deletion` cannot be stored.
 */
export function useDeleteWithUndo(): (deletion: Operation, message: string) => Promise<void> {
  const { outbox } = useSession();
  const showToast = useShowToast();

  return useCallback(
    async (deletion, message) => {
      const itemId = await outbox.append(deletion, { isHeld: true });

      function undoDeletion(): void {
        outbox.remove(itemId).catch(() => offerUndo('Undo didn’t work. Try again.'));
      }

      function offerUndo(toastMessage: string): void {
        showToast({
          message: toastMessage,
          action: { label: 'Undo', onPress: undoDeletion },
          onTimeout: () => outbox.release(itemId),
        });
      }

      offerUndo(message);
    },
    [outbox, showToast],
  );
}
