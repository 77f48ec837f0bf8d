import { createContext, useContext, useMemo } from 'react';

import { darkColors, type ThemeColors } from '@/theme';

export const ThemeContext = createContext<ThemeColors>(darkColors);

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}

/** `createStyles` must be a module-level function, so the result is computed once per theme. */
export function useStyles<Styles>(createStyles: (colors: ThemeColors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
