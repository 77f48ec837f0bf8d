import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { EMPTY_PROFILE_FORM_VALUES } from '@/logic/onboarding/profileForm';

export const unstable_settings = { anchor: 'index' };

/** The steps share one form, so going back loses no answer. */
export default function ProfileSetupLayout(): ReactNode {
  const form = useProfileForm(EMPTY_PROFILE_FORM_VALUES);
  return (
    <FormProvider {...form}>
      <Stack screenOptions={{ headerShown: false }} />
    </FormProvider>
  );
}
