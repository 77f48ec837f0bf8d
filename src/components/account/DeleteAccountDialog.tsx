import { useState, type ReactNode } from 'react';

import { Button, Dialog, Notice } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEntitlement } from '@/hooks/useEntitlement';

import { Checkbox } from './Checkbox';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function DeleteAccountDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const deletion = useAsyncAction(useDeleteAccount());
  // A failed request may still have reached the server, so the account cannot be promised to stay.
  const isUnconfirmed = deletion.error !== null;
  const willRenew = useEntitlement()?.purchase?.willRenew;
  // Without it, the second tap of a double tap could land on the delete button.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function handleDismiss(): void {
    if (!deletion.isRunning) onCancel();
  }

  return (
    <Dialog
      title="Delete your account?"
      message="Your profile, results, goals, cards and workouts are erased from our server and this phone."
      onDismiss={handleDismiss}
    >
      <Notice
        severity="warning"
        message="This doesn’t cancel a Pro subscription. Cancel it separately in the store, or it keeps renewing."
      />
      {willRenew && <ManageSubscriptionButton />}
      {isUnconfirmed && (
        <Notice
          severity="error"
          message="The deletion couldn’t be confirmed. Check your connection and try again."
        />
      )}
      <Checkbox
        label="I understand this can’t be undone"
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        label="Delete everything"
        variant="destructive"
        disabled={!isAcknowledged}
        isLoading={deletion.isRunning}
        onPress={() => deletion.run()}
      />
      <Button
        label={isUnconfirmed ? 'Close' : 'Keep my account'}
        variant="secondary"
        disabled={deletion.isRunning}
        onPress={handleDismiss}
      />
    </Dialog>
  );
}
