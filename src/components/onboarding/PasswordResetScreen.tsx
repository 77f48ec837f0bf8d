import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, EmptyState, FormTextField, Screen, ScreenHeader } from '@/components/ui';
import { requestPasswordReset } from '@/firebase/emailAuth';
import { navigateBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEmailParameter } from '@/hooks/useEmailParameter';
import { passwordResetFormSchema } from '@/logic/onboarding/credentials';
import { useServices } from '@/store/ServicesContext';

import { AuthSubmitButton } from './AuthSubmitButton';
import { EMAIL_FIELD_PROPS } from './credentialFieldProps';
import { Introduction } from './Introduction';

export function PasswordResetScreen(): ReactNode {
  const { firebase } = useServices();
  const initialEmail = useEmailParameter();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useAsyncAction(async (email: string) => {
    await requestPasswordReset(firebase, email);
    setRecipientEmail(email);
  });
  const submitForm = handleSubmit(({ email }) => request.run(email));
  const header = <ScreenHeader title="Reset password" />;

  if (recipientEmail !== null) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label="Back to sign in" onPress={navigateBack} />
            <Button
              label="Send another link"
              variant="ghost"
              onPress={() => setRecipientEmail(null)}
            />
          </>
        }
      >
        <EmptyState
          icon={MailCheck}
          color="success"
          title="Check your inbox"
          message={`If ${recipientEmail} has an account, a link is on its way. Look in your spam folder too.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<AuthSubmitButton label="Send reset link" request={request} onPress={submitForm} />}
    >
      <Introduction
        title="Locked out?"
        message="We’ll email you a link to choose a new password."
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
