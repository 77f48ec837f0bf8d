import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { getRequestErrorMessage } from '@/constants/errorMessages';
import { callFunction } from '@/firebase/callFunction';
import type { Goal, GoalTarget } from '@/logic/goal';
import { isGoalLimitReached } from '@/logic/goals/goalState';
import { getRejectionReason } from '@/logic/rejection';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import { openPaywall } from '../navigation';
import { useAsyncAction } from '../useAsyncAction';
import { useIsPro } from '../useEntitlement';
import { useFormExit } from '../useFormExit';
import { useGoals } from '../useGoals';

type GoalChange = { type: 'save' | 'archive'; target: GoalTarget } | { type: 'delete' };

const CONFIRMATION_MESSAGES: Record<GoalChange['type'], string> = {
  save: 'Goal saved',
  archive: 'Goal archived',
  delete: 'Goal deleted',
};

export interface GoalEditor {
  /** Sends `change` to the server, then leaves the screen. */
  applyChange(change: GoalChange): Promise<void>;
  runningChangeType: GoalChange['type'] | null;
  failure: { changeType: GoalChange['type']; message: string } | null;
  /** True when another goal uses up the free plan's limit. */
  isLimitReached: boolean;
  isExiting: boolean;
}

/** `goal` is undefined for a new goal. */
export function useGoalEditor(goal: Goal | undefined): GoalEditor {
  const { firebase } = useServices();
  const session = useSession();
  const { isExiting, exitForm } = useFormExit();
  // One id for all attempts, so that a retry after a lost response creates no second goal.
  const [id] = useState(() => goal?.id ?? createUuid());
  const isLimitReached = isGoalLimitReached(useGoals().activeGoals, useIsPro(), id);
  const [changeType, setChangeType] = useState<GoalChange['type']>('save');

  async function sendChange(change: GoalChange): Promise<void> {
    if (change.type === 'delete') {
      await callFunction(firebase, 'deleteGoal', { id });
      return;
    }
    const { metric, targetValue } = change.target;
    const status = change.type === 'save' ? 'active' : 'archived';
    try {
      await callFunction(firebase, 'saveGoal', { id, metric, targetValue, status });
    } catch (error) {
      const rejectionReason = getRejectionReason(error);
      // The form applies the server's rules, so a rejection means that the cache is stale.
      if (rejectionReason !== null) void session.sync();
      if (rejectionReason === 'goal_limit_exceeded') openPaywall('goals');
      throw error;
    }
  }

  const { run, isRunning, error } = useAsyncAction(async (change: GoalChange) => {
    const isActivating = change.type === 'save' && goal?.status !== 'active';
    if (isActivating && isLimitReached) return openPaywall('goals');
    setChangeType(change.type);
    await sendChange(change);
    await session.download(['goals']);
    exitForm(CONFIRMATION_MESSAGES[change.type]);
  });

  return {
    applyChange: run,
    runningChangeType: isRunning || isExiting ? changeType : null,
    failure: error === null ? null : { changeType, message: getRequestErrorMessage(error) },
    isLimitReached,
    isExiting,
  };
}
