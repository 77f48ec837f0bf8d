import { useCallback } from 'react';

import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useShowToast } from '@/store/ToastContext';

/** The returned function offers Undo, and reports a failure in a toast instead of rejecting. */
export function useDeleteMeasurement(): (measurementId: string) => Promise<void> {
  const deleteWithUndo = useDeleteWithUndo();
  const showToast = useShowToast();

  return useCallback(
    async (id) => {
      try {
        await deleteWithUndo({ type: 'deleteMeasurement', request: { id } }, 'Measurement deleted');
      } catch {
        showToast({ message: STORAGE_ERROR_MESSAGE });
      }
    },
    [deleteWithUndo, showToast],
  );
}
