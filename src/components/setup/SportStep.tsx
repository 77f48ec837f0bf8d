import { router } from 'expo-router';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';

import { SportFields } from '@/components/profile/SportFields';
import { Button } from '@/components/ui';
import { useProfileFormContext } from '@/hooks/profile/useProfileForm';

import { SetupStep } from './SetupStep';

export function SportStep(): ReactNode {
  const { trigger } = useProfileFormContext();

  async function handleContinue(): Promise<void> {
    const isValid = await trigger(['sport', 'position', 'trainingDaysPerWeek']);
    if (isValid) router.navigate('/profile-setup/reach');
  }

  return (
    <SetupStep
      stepNumber={2}
      icon={Volleyball}
      title="What’s your game?"
      message="A libero and a center train differently. You can change this later."
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <SportFields />
    </SetupStep>
  );
}
