import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';

export function DiscardLogButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Discard this log" variant="ghost" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this log?"
          message="The sets you ticked won’t be saved. The workout itself stays."
          confirmLabel="Discard"
          cancelLabel="Keep training"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDiscard();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
