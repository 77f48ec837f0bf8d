import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Clock } from '@/services/clock';
import { useServices } from '@/store/ServicesContext';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders when the time-dependent value that `select` returns changes. */
export function useClockValue<Value extends string | boolean>(
  select: (clock: Clock) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => select(clock));
}
