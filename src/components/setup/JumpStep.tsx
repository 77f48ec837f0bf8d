import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { JumpSequence } from '@/components/illustration/JumpSequence';
import { KnowsJumpField } from '@/components/profile/KnowsJumpField';
import { Button, Notice } from '@/components/ui';
import { getRequestErrorMessage } from '@/constants/errorMessages';
import { useFinishSetup } from '@/hooks/profile/useFinishSetup';
import { useProfileFormContext } from '@/hooks/profile/useProfileForm';

import { SetupStep } from './SetupStep';

export function JumpStep(): ReactNode {
  const { control, trigger } = useProfileFormContext();
  const [knowsJump, sport] = useWatch({ control, name: ['knowsJump', 'sport'] });
  const finishSetup = useFinishSetup();

  async function handleContinue(): Promise<void> {
    if (knowsJump) await finishSetup.run(null);
    else if (await trigger('knowsJump')) router.navigate('/profile-setup/estimate');
  }

  return (
    <SetupStep
      stepNumber={4}
      title="Do you know your jump height?"
      message="If not, you get a starting point."
      footer={
        <>
          {finishSetup.error !== null && (
            <Notice severity="error" message={getRequestErrorMessage(finishSetup.error)} />
          )}
          <Button
            label={knowsJump ? 'Finish' : 'Continue'}
            isLoading={finishSetup.isRunning}
            onPress={handleContinue}
          />
        </>
      }
    >
      <JumpSequence sport={sport ?? undefined} style={styles.drawing} />
      <KnowsJumpField />
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, minHeight: 80 },
});
