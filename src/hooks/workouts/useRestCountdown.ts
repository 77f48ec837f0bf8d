import { useEffect, useState } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';

import type { EpochMs } from '@/logic/dates';
import { useServices } from '@/store/ServicesContext';

const POLL_INTERVAL_MS = 200;
/** A rest that ended earlier than this, while the app was in the background, is not signalled. */
const MAX_SIGNAL_DELAY_S = 2;

function getRemainingS(endsAt: EpochMs, now: EpochMs): number {
  return Math.ceil((endsAt - now) / 1000);
}

/**
 * Returns the whole seconds until `endsAt`, and vibrates at zero. It reads the clock instead of
 * counting ticks, because timers stop in the background. Remount it when `endsAt` changes.
 */
export function useRestCountdown(endsAt: EpochMs): number {
  const { clock } = useServices();
  const [remainingS, setRemainingS] = useState(() => getRemainingS(endsAt, clock.getNow()));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const nextRemainingS = getRemainingS(endsAt, clock.getNow());
      setRemainingS(nextRemainingS);
      if (nextRemainingS > 0) return;
      clearInterval(timer);
      if (nextRemainingS < -MAX_SIGNAL_DELAY_S) return;
      Vibration.vibrate();
      AccessibilityInfo.announceForAccessibility('Rest is over');
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endsAt, isRunning]);

  return Math.max(remainingS, 0);
}
