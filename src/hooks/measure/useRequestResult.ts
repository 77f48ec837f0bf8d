import { useCallback } from 'react';

import { callFunction } from '@/firebase/callFunction';
import { awaitResponse } from '@/firebase/request';
import { useUpdateProfile } from '@/hooks/useProfile';
import type { MeasurementInput } from '@/logic/measurement';
import { RejectionError } from '@/logic/rejection';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import type { SubmittedResult } from './attempt';

/**
 * Returns a function that has the server compute a result. It resolves with null when the server is
 * unreachable or times out, and rejects only with a `RejectionError`.
 */
export function useRequestResult(): (input: MeasurementInput) => Promise<SubmittedResult | null> {
  const { firebase, clock } = useServices();
  const session = useSession();
  const updateProfile = useUpdateProfile();

  return useCallback(
    async (input) => {
      async function submitInput(): Promise<SubmittedResult> {
        // The daily limit and the record flag depend on earlier changes and on the time zone.
        await session.flush();
        const timeZone = clock.getTimeZone();
        if (session.cache.profile.value?.timeZone !== timeZone) await updateProfile({ timeZone });
        return callFunction(firebase, 'submitMeasurement', input);
      }

      if (!session.isOnline) return null;
      try {
        return await awaitResponse(submitInput());
      } catch (error) {
        if (error instanceof RejectionError) throw error;
        return null;
      }
    },
    [clock, firebase, session, updateProfile],
  );
}
