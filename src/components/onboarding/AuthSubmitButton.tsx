import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { getAuthErrorMessage, isTransientAuthError } from '@/constants/authErrorMessages';
import type { AsyncAction } from '@/hooks/useAsyncAction';

interface Props {
  label: string;
  request: Pick<AsyncAction<never>, 'error' | 'isRunning'>;
  onPress(): void;
}

/** Shows the failure of `request` above the button, which becomes a retry after a transient one. */
export function AuthSubmitButton({ label, request, onPress }: Props): ReactNode {
  const { error, isRunning } = request;
  return (
    <>
      {error !== null && <Notice severity="error" message={getAuthErrorMessage(error)} />}
      <Button
        label={isTransientAuthError(error) ? 'Try again' : label}
        isLoading={isRunning}
        onPress={() => onPress()}
      />
    </>
  );
}
