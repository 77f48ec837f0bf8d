import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { JumpSequence } from '@/components/illustration/JumpSequence';
import { AppText, Button, Disclaimer, Screen } from '@/components/ui';

import { BrandHeader } from './BrandHeader';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <Button label="Get started" onPress={() => router.navigate('/sign-up')} />
          <Button
            label="I already have an account"
            variant="ghost"
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <JumpSequence hasLabels style={styles.hero} />
      <AppText role="heading" variant="display">
        {'Know how high\n'}
        <AppText variant="display" color="accent">
          you really fly.
        </AppText>
      </AppText>
      <AppText>
        Film a jump or a sprint, mark two frames and get your number. The video never leaves your
        phone.
      </AppText>
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 160 },
});
