import { router } from 'expo-router';

import { callFunction } from '@/firebase/callFunction';
import { createProfile, fetchProfile, updateProfile } from '@/firebase/profiles';
import type { ProfileFields } from '@/logic/profile';
import { useAuthUser } from '@/store/AuthContext';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useProfileFormContext } from './useProfileForm';

/** Fixed, so that a retry after a lost response creates no second goal. */
const INITIAL_GOAL_ID = 'initial-goal';

/**
 * Stores the profile form, and a standing jump goal unless `goalTargetCm` is null. The navigator
 * opens Home as soon as the profile is in the cache.
 */
export function useFinishSetup(): AsyncAction<[goalTargetCm: number | null]> {
  const { firebase, clock } = useServices();
  const session = useSession();
  const email = useAuthUser()?.email ?? '';
  const { handleSubmit } = useProfileFormContext();

  async function storeProfile(fields: ProfileFields): Promise<void> {
    const { userId } = session;
    const changes = { ...fields, timeZone: clock.getTimeZone() };
    // An earlier attempt may have stored the profile, and the rules deny a second `createdAt`.
    if (await fetchProfile(firebase, userId)) await updateProfile(firebase, userId, changes);
    else await createProfile(firebase, { ...changes, id: userId, email });
  }

  async function storeInitialGoal(targetValue: number): Promise<void> {
    await callFunction(firebase, 'saveGoal', {
      id: INITIAL_GOAL_ID,
      metric: 'standing',
      targetValue,
      status: 'active',
    });
    await session.download(['goals']);
  }

  return useAsyncAction(async (goalTargetCm) => {
    const submitForm = handleSubmit(
      async (fields) => {
        await storeProfile(fields);
        if (goalTargetCm !== null) await storeInitialGoal(goalTargetCm);
        await session.download(['profile']);
      },
      // Only a link to a later step can leave an earlier one invalid.
      () => router.dismissTo('/profile-setup'),
    );
    await submitForm();
  });
}
