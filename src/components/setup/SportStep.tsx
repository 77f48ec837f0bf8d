import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SportScene } from '@/components/illustration/SportScene';
import { SportFields } from '@/components/profile/SportFields';
import { Button } from '@/components/ui';
import { useProfileFormContext } from '@/hooks/profile/useProfileForm';

import { SetupStep } from './SetupStep';

export function SportStep(): ReactNode {
  const { control, trigger } = useProfileFormContext();
  const sport = useWatch({ control, name: 'sport' });

  async function handleContinue(): Promise<void> {
    const isValid = await trigger(['sport', 'position', 'trainingDaysPerWeek']);
    if (isValid) router.navigate('/profile-setup/reach');
  }

  return (
    <SetupStep
      stepNumber={2}
      title="What’s your game?"
      message="A libero and a center train differently."
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <SportScene sport={sport} style={styles.scene} />
      <SportFields />
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 80 },
});
