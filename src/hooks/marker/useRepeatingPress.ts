import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

type PressProps = Pick<PressableProps, 'delayLongPress' | 'onPress' | 'onLongPress' | 'onPressOut'>;

/** Returns the props of a button that runs `action` once for a tap and repeatedly while held. */
export function useRepeatingPress(action: () => void): PressProps {
  const [isHeld, setIsHeld] = useState(false);
  const runAction = useEffectEvent(action);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => runAction(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: () => action(),
    onLongPress: () => {
      action();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
