import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

export const COUNT_UP_DURATION_MS = 700;

const easeOut = Easing.out(Easing.cubic);

/** Rises from 0 to `targetValue` after mounting. Under reduced motion it starts at `targetValue`. */
export function useCountUp(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    const startTimeMs = performance.now();
    let frameRequestId = requestAnimationFrame(function updateFraction() {
      const nextFraction = Math.min((performance.now() - startTimeMs) / COUNT_UP_DURATION_MS, 1);
      setFraction(nextFraction);
      if (nextFraction < 1) frameRequestId = requestAnimationFrame(updateFraction);
    });
    return () => cancelAnimationFrame(frameRequestId);
  }, [isMotionReduced]);

  return targetValue * easeOut(fraction);
}
