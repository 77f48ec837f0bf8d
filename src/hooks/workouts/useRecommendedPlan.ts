import { useEffect, useState } from 'react';

import { CONNECTION_ERROR_MESSAGE, getRequestErrorMessage } from '@/constants/errorMessages';
import { callFunction } from '@/firebase/callFunction';
import type { RecommendedWorkout } from '@/logic/workout';
import {
  getPlanCriteria,
  getPlanKey,
  selectRecommendedWorkouts,
} from '@/logic/workouts/recommendedPlan';
import { useServices } from '@/store/ServicesContext';
import { useSession, useSessionValue } from '@/store/SessionContext';

import { useProfile } from '../useProfile';
import { useToday } from '../useToday';
import { useWorkouts } from './useWorkouts';

interface RecommendedPlan {
  /** The cached plan, which may be that of an earlier profile. */
  workouts: RecommendedWorkout[];
  isLoading: boolean;
  /** Why there is no plan for the current profile. */
  errorMessage: string | null;
  retry(): void;
}

/** For a Pro user. Requests the plan on mount, on reconnect and when the profile selects another one. */
export function useRecommendedPlan(): RecommendedPlan {
  const { firebase } = useServices();
  const session = useSession();
  const isOnline = useSessionValue((current) => current.isOnline);
  const workouts = selectRecommendedWorkouts(useWorkouts());
  const planKey = getPlanKey(getPlanCriteria(useProfile(), useToday()));
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [response, setResponse] = useState<{ errorMessage: string | null } | null>(null);

  useEffect(() => {
    if (!isOnline) return;
    let isLatestRequest = true;
    callFunction(firebase, 'getRecommended', {})
      .then(() => session.download(['workouts']))
      .then(() => null, getRequestErrorMessage)
      .then((errorMessage) => {
        if (isLatestRequest) setResponse({ errorMessage });
      });
    return () => {
      isLatestRequest = false;
      setResponse(null);
    };
  }, [firebase, session, isOnline, planKey, attemptIndex]);

  const isCurrent = workouts.some(
    ({ recommendation }) => getPlanKey(recommendation.criteria) === planKey,
  );
  const errorMessage = isOnline ? (response?.errorMessage ?? null) : CONNECTION_ERROR_MESSAGE;
  return {
    workouts,
    isLoading: !isCurrent && isOnline && response === null,
    errorMessage: isCurrent ? null : errorMessage,
    retry: () => setAttemptIndex(attemptIndex + 1),
  };
}
