import {
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { FirebaseError } from 'firebase/app';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { getAuthErrorMessage } from '@/constants/authErrorMessages';
import { signInWithIdentityToken } from '@/firebase/platformSignIn';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { IdentityTokenSource } from '@/services/account/accountServices';
import { useServices } from '@/store/ServicesContext';
import { BUTTON_HEIGHT, spacing } from '@/theme';

import { GoogleLogo } from './GoogleLogo';

function getSignInErrorMessage(error: unknown): string {
  // Firebase uses this code for a wrong password too.
  const isTokenRefused = error instanceof FirebaseError && error.code === 'auth/invalid-credential';
  return isTokenRefused ? 'That sign-in wasn’t accepted. Try again.' : getAuthErrorMessage(error);
}

export function PlatformSignInButtons(): ReactNode {
  const { firebase, appleSignIn, googleSignIn } = useServices();
  const isLight = useColorScheme() === 'light';
  const [selectedSource, setSelectedSource] = useState<IdentityTokenSource | null>(null);
  const signIn = useAsyncAction(async (source: IdentityTokenSource) => {
    setSelectedSource(source);
    const token = await source.requestToken();
    if (token) await signInWithIdentityToken(firebase, token);
  });
  const runningSource = signIn.isRunning ? selectedSource : null;

  return (
    <View style={styles.container}>
      {signIn.error !== null && (
        <Notice severity="error" message={getSignInErrorMessage(signIn.error)} />
      )}
      {appleSignIn &&
        // Apple's own button has no loading state.
        (runningSource === appleSignIn ? (
          <Button label="Continue with Apple" variant="secondary" isLoading />
        ) : (
          <appleSignIn.Button
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={
              isLight ? AppleAuthenticationButtonStyle.BLACK : AppleAuthenticationButtonStyle.WHITE
            }
            cornerRadius={BUTTON_HEIGHT / 2}
            onPress={() => void signIn.run(appleSignIn)}
            style={styles.appleButton}
          />
        ))}
      <Button
        label="Continue with Google"
        variant="secondary"
        icon={GoogleLogo}
        isLoading={runningSource === googleSignIn}
        onPress={() => void signIn.run(googleSignIn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  appleButton: { height: BUTTON_HEIGHT },
});
