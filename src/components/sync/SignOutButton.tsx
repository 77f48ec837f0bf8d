import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { signOutUser } from '@/firebase/authState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCount } from '@/logic/valueFormat';
import { useServices } from '@/store/ServicesContext';
import { useSessionValue } from '@/store/SessionContext';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact' | 'style'>;

/** Signs out, after a warning when the outbox is not empty. The outbox is kept for the user's return. */
export function SignOutButton({ variant = 'secondary', ...buttonProps }: Props): ReactNode {
  const { firebase } = useServices();
  const unsyncedCount = useSessionValue(({ outbox }) => outbox.items.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(() => {
    setIsConfirming(false);
    return signOutUser(firebase);
  });

  return (
    <>
      {signOut.error !== null && (
        <Notice severity="error" message="You couldn’t be signed out. Try again." />
      )}
      <Button
        label="Sign out"
        icon={LogOut}
        variant={variant}
        isLoading={signOut.isRunning}
        onPress={() => (unsyncedCount > 0 ? setIsConfirming(true) : signOut.run())}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmDialog
          {...getConfirmationText(unsyncedCount)}
          cancelLabel="Stay signed in"
          isDestructive={unsyncedCount > 0}
          onConfirm={signOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function getConfirmationText(
  unsyncedCount: number,
): Record<'title' | 'message' | 'confirmLabel', string> {
  // The outbox can empty while the dialog is open.
  if (unsyncedCount === 0) {
    return {
      title: 'Everything is synced',
      message: 'Your changes are now saved to your account.',
      confirmLabel: 'Sign out now',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Unsynced changes stay on this phone until you sign in here again. They are lost if you remove Leapmark before then.',
    confirmLabel: 'Sign out anyway',
  };
}
