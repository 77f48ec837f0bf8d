import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LegalLinks } from '@/components/account/LegalLinks';
import { PlatformSignInButtons } from '@/components/account/PlatformSignInButtons';
import { Button, FormTextField, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { signInWithEmail, signUpWithEmail } from '@/firebase/emailAuth';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEmailParameter } from '@/hooks/useEmailParameter';
import {
  MIN_PASSWORD_LENGTH,
  signInFormSchema,
  signUpFormSchema,
  type Credentials,
} from '@/logic/onboarding/credentials';
import { useServices } from '@/store/ServicesContext';

import { AuthSubmitButton } from './AuthSubmitButton';
import { EMAIL_FIELD_PROPS } from './credentialFieldProps';
import { Introduction } from './Introduction';
import { LabeledDivider } from './LabeledDivider';

const MODES = {
  signIn: {
    name: 'Sign in',
    title: 'Welcome back',
    message: 'Your results are waiting for you.',
    schema: signInFormSchema,
    authenticate: signInWithEmail,
    passwordProps: { autoComplete: 'current-password' },
    alternative: { label: 'Sign up', pathname: '/sign-up' },
  },
  signUp: {
    name: 'Create account',
    title: 'Start for free',
    message: 'The free plan never expires.',
    schema: signUpFormSchema,
    authenticate: signUpWithEmail,
    passwordProps: {
      autoComplete: 'new-password',
      hint: `${MIN_PASSWORD_LENGTH} characters or more.`,
    },
    alternative: { label: 'Sign in', pathname: '/sign-in' },
  },
} as const;

export function CredentialsScreen({ mode }: { mode: keyof typeof MODES }): ReactNode {
  const { name, title, message, schema, authenticate, passwordProps, alternative } = MODES[mode];
  const { firebase } = useServices();
  const email = useEmailParameter();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email, password: '' },
  });
  const request = useAsyncAction((credentials: Credentials) => authenticate(firebase, credentials));
  const submitForm = handleSubmit((credentials) => request.run(credentials));

  function openAlternative(): void {
    router.replace({ pathname: alternative.pathname, params: { email: getValues('email') } });
  }

  function openPasswordReset(): void {
    router.navigate({ pathname: '/reset-password', params: { email: getValues('email') } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={name}
          trailing={
            <Button
              label={alternative.label}
              variant="secondary"
              isCompact
              onPress={openAlternative}
            />
          }
        />
      }
      footer={<AuthSubmitButton label={name} request={request} onPress={submitForm} />}
    >
      <Introduction title={title} message={message} />
      <PlatformSignInButtons />
      <LabeledDivider label="or with email" />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={control}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        trailing={
          <IconButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            icon={isPasswordVisible ? EyeOff : Eye}
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {mode === 'signIn' && (
        <Button
          label="Forgot your password?"
          variant="ghost"
          isCompact
          onPress={openPasswordReset}
        />
      )}
      {mode === 'signUp' && <LegalLinks />}
    </Screen>
  );
}
