import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';

interface Props {
  disabled: boolean;
  isLoading: boolean;
  /** True for slow motion that the user entered and the file does not confirm. */
  needsSlowMotionConfirmation: boolean;
  onSubmit(): void;
}

export function SubmitButton({
  needsSlowMotionConfirmation,
  onSubmit,
  ...buttonProps
}: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Submit"
        onPress={() => (needsSlowMotionConfirmation ? setIsConfirming(true) : onSubmit())}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Are both marks in the slowed part?"
          message="Slow-motion videos often start and end at normal speed. A mark there would give a wrong result."
          confirmLabel="Yes, submit"
          cancelLabel="Check again"
          onConfirm={() => {
            setIsConfirming(false);
            onSubmit();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
