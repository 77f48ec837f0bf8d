import { createContext, useContext } from 'react';

import { darkColors, type ThemeColors } from '@/theme';

export const ThemeContext = createContext<ThemeColors>(darkColors);

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}

const stylesByTheme = new Map<ThemeColors, WeakMap<object, unknown>>();

/** `createStyles` must be a module-level function. It runs once per theme, not once per component. */
export function useStyles<Styles>(createStyles: (colors: ThemeColors) => Styles): Styles {
  return getStyles(createStyles, useColors());
}

function getStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
  colors: ThemeColors,
): Styles {
  const stylesByFactory = stylesByTheme.get(colors) ?? new WeakMap();
  stylesByTheme.set(colors, stylesByFactory);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(colors));
  return stylesByFactory.get(createStyles) as Styles;
}
