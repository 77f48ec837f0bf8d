import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import {
  Button,
  Card,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
  UnsavedChangesGuard,
} from '@/components/ui';
import { getRequestErrorMessage } from '@/constants/errorMessages';
import { useProfileField, useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { toProfileFormValues } from '@/logic/onboarding/profileForm';
import type { ProfileFields } from '@/logic/profile';

import { BirthDateField } from './BirthDateField';
import { KnowsJumpField } from './KnowsJumpField';
import { SportFields } from './SportFields';
import { StandingReachField } from './StandingReachField';
import { StandingReachGuide } from './StandingReachGuide';

export function EditProfileScreen(): ReactNode {
  const updateProfile = useUpdateProfile();
  const form = useProfileForm(toProfileFormValues(useProfile()));
  const { isDirty, errors } = form.formState;
  const { isExiting, exitForm } = useFormExit();
  const save = useAsyncAction(async (fields: ProfileFields) => {
    await updateProfile(fields);
    exitForm('Profile saved');
  });
  const submitForm = form.handleSubmit((fields) => save.run(fields));
  // The invalid field may be scrolled out of view.
  const hasFieldError = Object.keys(errors).length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" />}
      footer={
        <>
          {hasFieldError && <Notice severity="error" message="Check the marked fields above." />}
          {!hasFieldError && save.error !== null && (
            <Notice severity="error" message={getRequestErrorMessage(save.error)} />
          )}
          <Button
            label="Save profile"
            isLoading={save.isRunning || isExiting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ProfileSections />
      </FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isExiting} />
    </Screen>
  );
}

function ProfileSections(): ReactNode {
  const standingReach = useProfileField('standingReachCm');
  return (
    <>
      <SectionLabel>Your game</SectionLabel>
      <SportFields />
      <SectionLabel>Birth date</SectionLabel>
      <BirthDateField />
      <SectionLabel>Reach</SectionLabel>
      <StandingReachField {...standingReach} hint="Changing it leaves past results as they are." />
      <Card>
        <StandingReachGuide height={140} />
      </Card>
      <SectionLabel>Do you know your jump height?</SectionLabel>
      <KnowsJumpField />
    </>
  );
}
