import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { BirthDateField } from '@/components/profile/BirthDateField';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { AppText, Button, Row } from '@/components/ui';
import { useProfileFormContext } from '@/hooks/profile/useProfileForm';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/logic/dates';
import { parseBirthDate } from '@/logic/onboarding/birthDate';
import { MIN_AGE_YEARS } from '@/logic/profile';
import { useAuthUser } from '@/store/AuthContext';

import { SetupStep } from './SetupStep';
import { UnderageDialog } from './UnderageDialog';

export function BirthDateStep(): ReactNode {
  const { getValues, trigger } = useProfileFormContext();
  const email = useAuthUser()?.email;
  const today = useToday();
  const [underageBirthDate, setUnderageBirthDate] = useState<LocalDate | null>(null);

  async function handleContinue(): Promise<void> {
    const result = parseBirthDate(getValues('birthDate'), today);
    if (result.isValid) Keyboard.dismiss();
    if (result.isValid && result.ageYears < MIN_AGE_YEARS) setUnderageBirthDate(result.birthDate);
    else if (await trigger('birthDate')) router.navigate('/profile-setup/sport');
  }

  return (
    <SetupStep
      stepNumber={1}
      title="When were you born?"
      message="Your age shapes your starting estimate and your workouts. No other athlete sees it."
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <BirthDateField isLarge />
      <Row justify="space-between" style={styles.account}>
        <AppText variant="caption" color="textSecondary" style={styles.email}>
          {email ? `Signed in as\n${email}` : 'Not your account?'}
        </AppText>
        <SignOutButton isCompact />
      </Row>
      {underageBirthDate !== null && (
        <UnderageDialog birthDate={underageBirthDate} onCancel={() => setUnderageBirthDate(null)} />
      )}
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  account: { flexWrap: 'wrap', marginTop: 'auto' },
  email: { flexGrow: 1, flexBasis: '50%' },
});
