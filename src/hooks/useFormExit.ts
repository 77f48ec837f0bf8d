import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useShowToast } from '@/store/ToastContext';

import { navigateBack } from './navigation';

interface FormExit {
  isExiting: boolean;
  /** Shows `confirmationMessage` and goes back. */
  exitForm(confirmationMessage: string): void;
}

/** Navigates one render after `isExiting` turns true, so that it can disable `UnsavedChangesGuard`. */
export function useFormExit(): FormExit {
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting && isFocused) navigateBack();
  }, [isExiting, isFocused]);

  return {
    isExiting,
    exitForm(confirmationMessage) {
      showToast({ message: confirmationMessage });
      setIsExiting(true);
    },
  };
}
