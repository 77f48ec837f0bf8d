import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

export const COUNT_UP_DURATION_MS = 700;

/** Rises from 0 to `targetValue`, at once under reduced motion. */
export function useCountUp(targetValue: number): number {
  const [displayedValue, setDisplayedValue] = useState(0);

  useEffect(() => {
    const animatedValue = new Animated.Value(0);
    animatedValue.addListener(({ value }) => setDisplayedValue(value));

    async function startAnimation(): Promise<void> {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      Animated.timing(animatedValue, {
        toValue: targetValue,
        duration: isMotionReduced ? 0 : COUNT_UP_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    }

    void startAnimation();
    return () => {
      animatedValue.removeAllListeners();
      animatedValue.stopAnimation();
    };
  }, [targetValue]);

  return displayedValue;
}
