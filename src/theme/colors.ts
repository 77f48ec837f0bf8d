export const darkColors = {
  background: '#0C0B0A',
  surface: '#171411',
  surfaceRaised: '#231D17',
  border: '#FFAA6E24',
  scrim: '#000000B3',
  textPrimary: '#F8F1E7',
  textSecondary: '#B3A491',
  accent: '#FF7A2F',
  /** Text and icons on a fill of any strong color. */
  onAccent: '#0C0B0A',
  // Each metric's token has the metric's name, so `colors[metric]` is its color.
  standing: '#FF7A2F',
  approach: '#4CC3F7',
  reach: '#B995FF',
  sprint10: '#4FD8C4',
  personalRecord: '#FFD15C',
  success: '#5CC98C',
  error: '#FF6B5E',
};

export type ThemeColors = typeof darkColors;
export type ColorToken = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceRaised: '#F3EADF',
  border: '#9650142E',
  scrim: '#211A1380',
  textPrimary: '#211A13',
  textSecondary: '#6A5B4A',
  accent: '#B04308',
  onAccent: '#FFFFFF',
  standing: '#B04308',
  approach: '#0A6A94',
  reach: '#6E42C4',
  sprint10: '#0A7064',
  personalRecord: '#835C00',
  success: '#1B7245',
  error: '#B92C22',
};

/** Returns `color` (#RRGGBB) at 10% opacity: a fill on which that color is still legible as text. */
export function getTint(color: string): string {
  return `${color}1A`;
}
