import { router, useNavigation } from 'expo-router';
import { v4 as createUuid } from 'uuid';

import { REJECTION_MESSAGES, STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { openPaywall } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsPro } from '@/hooks/useEntitlement';
import type { MeasurementInput } from '@/logic/measurement';
import { getRejectionReason } from '@/logic/rejection';
import { logMediaError } from '@/services/media/logMediaError';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import type { Attempt } from './attempt';
import { useMeasureFlow } from './useMeasureFlow';
import { useRequestResult } from './useRequestResult';

export interface MarksSubmission {
  submitMarks(input: MeasurementInput, stillTimeS: number): Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

function getErrorMessage(error: unknown, isPro: boolean): string | undefined {
  const reason = getRejectionReason(error);
  const isResolvedByUpgrade = isPro && reason === 'daily_limit_exceeded';
  if (error === null || isResolvedByUpgrade) return undefined;
  return reason ? REJECTION_MESSAGES[reason] : STORAGE_ERROR_MESSAGE;
}

/** Submit opens Result with a value or as pending. A refusal leaves the marks on the frame marker. */
export function useSubmitMarks(videoId: string): MarksSubmission {
  const { clock, images, mediaStore } = useServices();
  const session = useSession();
  const { queue, setAttempt } = useMeasureFlow();
  const requestResult = useRequestResult();
  const navigation = useNavigation();
  const isPro = useIsPro();

  async function extractStill(timeS: number): Promise<string | null> {
    const videoUri = mediaStore.getVideoUri(session.userId, videoId);
    return videoUri === null ? null : images.extractStill(videoUri, timeS);
  }

  async function createAttempt(input: MeasurementInput, stillTimeS: number): Promise<Attempt> {
    const saveRequest = {
      id: createUuid(),
      measurementInput: input,
      measuredAtMs: clock.getNow(),
      timeZone: clock.getTimeZone(),
    };
    const [result, temporaryStillUri] = await Promise.all([
      requestResult(input),
      extractStill(stillTimeS).catch(logMediaError),
    ]);
    return { saveRequest, result, temporaryStillUri };
  }

  const submit = useAsyncAction(async (input: MeasurementInput, stillTimeS: number) => {
    try {
      const attempt = await createAttempt(input, stillTimeS);
      if (!navigation.isFocused()) return;
      if (attempt.result === null) await queue.holdAttempt(attempt);
      setAttempt(attempt);
      router.navigate('/measure/result');
    } catch (error) {
      if (getRejectionReason(error) === 'daily_limit_exceeded' && navigation.isFocused()) {
        // Capture did not know of the limit, so the cached measurements or plan are stale.
        void session.sync();
        openPaywall('measurements');
      }
      throw error;
    }
  });

  return {
    submitMarks: submit.run,
    isSubmitting: submit.isRunning,
    errorMessage: getErrorMessage(submit.error, isPro),
  };
}
