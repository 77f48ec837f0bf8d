import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface Props {
  title: string;
  message: string;
  onDiscard(): Promise<void>;
}

/** Confirms with `title` and `message` first, because the discarded data exists nowhere else. */
export function DiscardButton({ title, message, onDiscard }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(onDiscard);
  return (
    <>
      <Button label="Discard" variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel="Discard for good"
          cancelLabel="Keep"
          isDestructive
          isLoading={discard.isRunning}
          errorMessage={discard.error === null ? undefined : STORAGE_ERROR_MESSAGE}
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
