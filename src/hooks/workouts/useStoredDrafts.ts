import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { logDraftSchema, type LogDraft } from '@/logic/workouts/logDraft';
import { useSession } from '@/store/SessionContext';

import { useWorkoutLogs } from './useWorkoutLogs';

export const DRAFT_ROW_PREFIX = 'workoutDraft/';

interface StoredDrafts {
  status: 'loading' | 'loaded' | 'unreadable';
  drafts: LogDraft[];
}

/** Reads the logs in progress, at most one per workout, whenever the screen gains focus. */
export function useStoredDrafts(): StoredDrafts {
  const { storage } = useSession();
  const logs = useWorkoutLogs();
  const [state, setState] = useState<StoredDrafts>({ status: 'loading', drafts: [] });
  useFocusEffect(
    useCallback(() => {
      storage.readRows(DRAFT_ROW_PREFIX, logDraftSchema).then(
        (drafts) => setState({ status: 'loaded', drafts }),
        () => setState({ status: 'unreadable', drafts: [] }),
      );
    }, [storage]),
  );
  // The app can close between storing a log and removing its draft.
  const unsavedDrafts = state.drafts.filter(({ logId }) => !logs.some(({ id }) => id === logId));
  return { status: state.status, drafts: unsavedDrafts };
}
