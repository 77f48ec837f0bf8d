import { useEffect, useState } from 'react';

import { useAsyncAction } from '../useAsyncAction';

interface ClosingAction {
  /** Ignored while an action is running and after one has succeeded. */
  run(action: () => Promise<void>): void;
  isRunning: boolean;
  hasSucceeded: boolean;
  hasFailed: boolean;
}

/**
 * Runs the action that ends a screen, then calls `closeScreen`, which must be a module-level
 * function. It closes in an effect, so an `UnsavedChangesGuard` has seen `hasSucceeded` by then.
 */
export function useClosingAction(closeScreen: () => void): ClosingAction {
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const { run, isRunning, error } = useAsyncAction(async (action: () => Promise<void>) => {
    if (hasSucceeded) return;
    await action();
    setHasSucceeded(true);
  });

  useEffect(() => {
    if (hasSucceeded) closeScreen();
  }, [hasSucceeded, closeScreen]);

  return { run, isRunning, hasSucceeded, hasFailed: error !== null };
}
