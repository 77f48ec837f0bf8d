import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks a text input's focus. The returned handlers also call the given ones. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus: (event) => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: (event) => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
