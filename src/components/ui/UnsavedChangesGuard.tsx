import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  /** After a save, navigate in an effect, once this has rendered as false. */
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
}

/** Asks before the screen is left by any route: the back button, a swipe or Android's back. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  title = 'Leave without saving?',
  message = 'Your changes will be lost.',
}: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Leave"
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
