import { useState } from 'react';

import { buildLog, type LogDraft } from '@/logic/workouts/logDraft';
import { playSuccessHaptic } from '@/services/haptics';
import { useSession } from '@/store/SessionContext';
import { useShowToast } from '@/store/ToastContext';

import { useClosingAction } from './useClosingAction';
import { DRAFT_ROW_PREFIX } from './useStoredDrafts';
import { returnToWorkouts } from './workoutNavigation';

interface DraftEditor {
  draft: LogDraft;
  /** True from the start of a save or discard, unless it fails. */
  isClosing: boolean;
  hasStorageFailed: boolean;
  updateDraft(draft: LogDraft): void;
  saveLog(draft: LogDraft): void;
  discardDraft(): void;
}

/** Stores every change, so the draft survives the app being closed. An unchanged draft is not stored. */
export function useDraftEditor(initialDraft: LogDraft): DraftEditor {
  const { storage, outbox, userId } = useSession();
  const showToast = useShowToast();
  const closingAction = useClosingAction(returnToWorkouts);
  const [draft, setDraft] = useState(initialDraft);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const rowName = DRAFT_ROW_PREFIX + draft.workoutId;
  const isClosing = closingAction.isRunning || closingAction.hasSucceeded;

  function updateDraft(nextDraft: LogDraft): void {
    // A tap during the closing transition would otherwise store the removed draft again.
    if (isClosing) return;
    setDraft(nextDraft);
    storage.writeRow(rowName, nextDraft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }

  async function replaceDraftWithLog(finalDraft: LogDraft): Promise<void> {
    await outbox.append({ type: 'saveWorkoutLog', workoutLog: buildLog(finalDraft, userId) });
    await storage.removeRow(rowName);
    playSuccessHaptic();
    showToast({ message: 'Workout logged' });
  }

  return {
    draft,
    isClosing,
    hasStorageFailed: hasWriteFailed || closingAction.hasFailed,
    updateDraft,
    saveLog: (finalDraft) => closingAction.run(() => replaceDraftWithLog(finalDraft)),
    discardDraft: () => closingAction.run(() => storage.removeRow(rowName)),
  };
}
