import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TargetSuggestions } from '@/components/goals/TargetSuggestions';
import { LabeledField } from '@/components/profile/LabeledField';
import { AppText, Badge, Button, Notice, Row } from '@/components/ui';
import { getRequestErrorMessage } from '@/constants/errorMessages';
import { useFinishSetup } from '@/hooks/profile/useFinishSetup';
import { useProfileFormContext } from '@/hooks/profile/useProfileForm';
import { useToday } from '@/hooks/useToday';
import { createProfileFormSchema } from '@/logic/onboarding/profileForm';

import { SetupStep } from './SetupStep';

const DEFAULT_GOAL_GAIN_CM = 5;

export function EstimateStep(): ReactNode {
  const { getValues } = useProfileFormContext();
  const { data: fields } = createProfileFormSchema(useToday()).safeParse(getValues());
  // Only a link can open this step before the earlier ones are complete.
  if (!fields?.initialEstimateCm) return <Redirect href="/profile-setup" />;
  return <GoalOffer estimateCm={fields.initialEstimateCm} />;
}

function GoalOffer({ estimateCm }: { estimateCm: number }): ReactNode {
  const { run, isRunning, error } = useFinishSetup();
  const [targetCm, setTargetCm] = useState(estimateCm + DEFAULT_GOAL_GAIN_CM);
  const [isGoalAccepted, setIsGoalAccepted] = useState(false);

  function finishSetup(goalTargetCm: number | null): void {
    setIsGoalAccepted(goalTargetCm !== null);
    void run(goalTargetCm);
  }

  return (
    <SetupStep
      stepNumber={4}
      title="Your estimate"
      message="A guess from your sport, age and training days. Your first video gives the real number."
      footer={
        <>
          {error !== null && <Notice severity="error" message={getRequestErrorMessage(error)} />}
          <Button
            label={`Set a goal of ${targetCm} cm`}
            isLoading={isRunning && isGoalAccepted}
            disabled={isRunning}
            onPress={() => finishSetup(targetCm)}
          />
          <Button
            label="Not now"
            variant="ghost"
            isLoading={isRunning && !isGoalAccepted}
            disabled={isRunning}
            onPress={() => finishSetup(null)}
          />
        </>
      }
    >
      <View accessible style={styles.estimate}>
        <Badge label="Rough starting point" />
        <Row gap="xs" align="baseline">
          <AppText variant="numberHero" color="accent">
            {estimateCm}
          </AppText>
          <AppText variant="numberLarge" color="textSecondary">
            cm
          </AppText>
        </Row>
        <AppText variant="sectionLabel" color="textSecondary">
          Standing jump
        </AppText>
      </View>
      <LabeledField label="Pick a first goal">
        <TargetSuggestions
          metric="standing"
          referenceValue={estimateCm}
          selectedValue={targetCm}
          onSelect={setTargetCm}
        />
      </LabeledField>
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  estimate: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
