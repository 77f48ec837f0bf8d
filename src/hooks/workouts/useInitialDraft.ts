import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createLogDraft, type LogDraft } from '@/logic/workouts/logDraft';
import { isWorkoutLocked } from '@/logic/workouts/recommendedPlan';

import { useIsPro } from '../useEntitlement';
import { useStoredDrafts } from './useStoredDrafts';
import { useWorkoutLogs } from './useWorkoutLogs';
import { useWorkouts } from './useWorkouts';

type InitialDraft =
  | { status: 'ready'; draft: LogDraft }
  | { status: 'loading' | 'unreadable' | 'missing' | 'planLocked' };

/**
 * Returns the stored draft of the workout, or a new one. Once ready it stays ready, so a log in
 * progress can be finished after its workout is deleted or locked.
 */
export function useInitialDraft(workoutId: string): InitialDraft {
  const { status, drafts } = useStoredDrafts();
  const workout = useWorkouts().find(({ id }) => id === workoutId);
  const logs = useWorkoutLogs();
  const isPro = useIsPro();
  const [logId] = useState(() => createUuid());
  const [readyDraft, setReadyDraft] = useState<InitialDraft | null>(null);

  function resolveDraft(): InitialDraft {
    if (status !== 'loaded') return { status };
    const storedDraft = drafts.find((draft) => draft.workoutId === workoutId);
    if (storedDraft) return { status: 'ready', draft: storedDraft };
    if (!workout) return { status: 'missing' };
    if (isWorkoutLocked(workout, isPro)) return { status: 'planLocked' };
    return { status: 'ready', draft: createLogDraft(logId, workout, logs) };
  }

  if (readyDraft) return readyDraft;
  const initialDraft = resolveDraft();
  if (initialDraft.status === 'ready') setReadyDraft(initialDraft);
  return initialDraft;
}
