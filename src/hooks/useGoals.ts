import { useMemo } from 'react';

import { selectActiveGoals, type Goal } from '@/logic/goal';
import { useSessionValue } from '@/store/SessionContext';

import { useIsPro } from './useEntitlement';

export interface GoalsState {
  isLoading: boolean;
  goals: Goal[];
  /** Oldest first, without the goals that the free limit pauses. */
  activeGoals: Goal[];
}

export function useGoals(): GoalsState {
  const cachedGoals = useSessionValue(({ cache }) => cache.goals.value);
  const isPro = useIsPro();
  return useMemo(() => {
    const goals = cachedGoals ?? [];
    return {
      isLoading: cachedGoals === undefined,
      goals,
      activeGoals: selectActiveGoals(goals, isPro),
    };
  }, [cachedGoals, isPro]);
}
