import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  function handleDismiss(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Dialog title={title} message={message} onDismiss={handleDismiss}>
      {errorMessage !== undefined && <Notice severity="error" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        disabled={isLoading}
        onPress={handleDismiss}
      />
    </Dialog>
  );
}
