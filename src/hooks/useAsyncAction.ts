import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call is ignored while an earlier one is running, so a double tap runs once. */
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
  /** What the last call threw, or null. */
  error: unknown;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error };
}
