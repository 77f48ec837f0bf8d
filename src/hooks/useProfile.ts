import { useCallback } from 'react';

import { updateProfile, type ProfileChanges } from '@/firebase/profiles';
import type { Profile } from '@/logic/profile';
import { useServices } from '@/store/ServicesContext';
import { useSession, useSessionValue } from '@/store/SessionContext';

/** For the screens that the navigator shows only after profile setup. */
export function useProfile(): Profile {
  const profile = useSessionValue(({ cache }) => cache.profile.value);
  if (!profile) throw new Error('useProfile was called before the profile was loaded');
  return profile;
}

/** The returned function needs the server and rejects when it is unreachable. */
export function useUpdateProfile(): (changes: ProfileChanges) => Promise<void> {
  const { firebase } = useServices();
  const session = useSession();
  return useCallback(
    async (changes) => {
      await updateProfile(firebase, session.userId, changes);
      await session.download(['profile']);
    },
    [firebase, session],
  );
}
