import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { Button, Dialog, Notice } from '@/components/ui';
import { getRequestErrorMessage } from '@/constants/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateProfile } from '@/hooks/useProfile';
import { standingReachFieldSchema } from '@/logic/onboarding/profileForm';

import { StandingReachField } from './StandingReachField';
import { StandingReachGuide } from './StandingReachGuide';

const formSchema = z.object({ standingReachCm: standingReachFieldSchema });

interface Props {
  /** Called once the cached profile holds the new standing reach. */
  onSaved(): void;
  onCancel(): void;
}

/** Asks for the standing reach that profile setup allows the athlete to skip. */
export function StandingReachDialog({ onSaved, onCancel }: Props): ReactNode {
  const updateProfile = useUpdateProfile();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { standingReachCm: '' },
  });
  const { field, fieldState } = useController({ control, name: 'standingReachCm' });
  const save = useAsyncAction(async (changes: z.output<typeof formSchema>) => {
    await updateProfile(changes);
    onSaved();
  });

  function handleDismiss(): void {
    if (!save.isRunning) onCancel();
  }

  return (
    <Dialog
      title="Add your standing reach"
      message="Max reach is your standing reach plus your jump."
      onDismiss={handleDismiss}
    >
      {/* With the guide, the field and its button do not fit above the keyboard. */}
      {!isKeyboardVisible && <StandingReachGuide height={140} />}
      <StandingReachField
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      {save.error !== null && (
        <Notice severity="error" message={getRequestErrorMessage(save.error)} />
      )}
      <Button
        label="Save reach"
        isLoading={save.isRunning}
        onPress={() => void handleSubmit((changes) => save.run(changes))()}
      />
      <Button label="Not now" variant="ghost" disabled={save.isRunning} onPress={handleDismiss} />
    </Dialog>
  );
}
