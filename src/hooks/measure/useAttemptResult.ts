import { useEffect, useState } from 'react';

import { getRejectionReason, type RejectionReason } from '@/logic/rejection';
import { useSessionValue } from '@/store/SessionContext';

import type { Attempt, SubmittedResult } from './attempt';
import { useRequestResult } from './useRequestResult';

const RETRY_DELAY_MS = 4000;

export interface AttemptResult {
  /** Null while pending. */
  result: SubmittedResult | null;
  rejectionReason: RejectionReason | null;
}

/** Requests a pending attempt's result until the server answers. */
export function useAttemptResult(attempt: Attempt): AttemptResult {
  const requestResult = useRequestResult();
  const isOnline = useSessionValue((session) => session.isOnline);
  const [result, setResult] = useState(attempt.result);
  const [rejectionReason, setRejectionReason] = useState<RejectionReason | null>(null);
  const { measurementInput } = attempt.saveRequest;
  const shouldRequest = isOnline && result === null && rejectionReason === null;

  useEffect(() => {
    if (!shouldRequest) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function updateResult(): Promise<void> {
      try {
        const response = await requestResult(measurementInput);
        if (response) setResult(response);
        else if (isActive) retryTimer = setTimeout(updateResult, RETRY_DELAY_MS);
      } catch (error) {
        setRejectionReason(getRejectionReason(error));
      }
    }

    void updateResult();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [measurementInput, requestResult, shouldRequest]);

  return { result, rejectionReason };
}
