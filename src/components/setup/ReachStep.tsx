import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { StandingReachField } from '@/components/profile/StandingReachField';
import { StandingReachGuide } from '@/components/profile/StandingReachGuide';
import { Button, Card } from '@/components/ui';
import { useProfileField, useProfileFormContext } from '@/hooks/profile/useProfileForm';

import { SetupStep } from './SetupStep';

const GUIDE_HEIGHT_FRACTION = 0.28;

export function ReachStep(): ReactNode {
  const { trigger } = useProfileFormContext();
  const standingReach = useProfileField('standingReachCm');
  const { height: windowHeight } = useWindowDimensions();
  const isEmpty = standingReach.value.trim() === '';

  async function handleContinue(): Promise<void> {
    if (!(await trigger('standingReachCm'))) return;
    Keyboard.dismiss();
    router.navigate('/profile-setup/jump');
  }

  return (
    <SetupStep
      stepNumber={3}
      title="How high do you reach?"
      message="Your standing reach plus your jump shows how far above the net or hoop you get."
      footer={
        <Button
          label={isEmpty ? 'Skip for now' : 'Continue'}
          variant={isEmpty ? 'secondary' : 'primary'}
          onPress={handleContinue}
        />
      }
    >
      <StandingReachField
        {...standingReach}
        isLarge
        hint="No tape measure nearby? You can add it later."
      />
      <Card>
        <StandingReachGuide height={windowHeight * GUIDE_HEIGHT_FRACTION} />
      </Card>
    </SetupStep>
  );
}
