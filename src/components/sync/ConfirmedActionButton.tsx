import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface Props {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  /** Changes the device's storage only, so a failure is shown as a storage error. */
  onConfirm(): Promise<void>;
}

/** A button that asks before an action that cannot be undone. */
export function ConfirmedActionButton({ label, onConfirm, ...dialogText }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAsyncAction(onConfirm);
  return (
    <>
      <Button label={label} variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          {...dialogText}
          isDestructive
          isLoading={action.isRunning}
          errorMessage={action.error === null ? undefined : STORAGE_ERROR_MESSAGE}
          onConfirm={action.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
