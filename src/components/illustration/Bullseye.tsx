import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/store/ThemeContext';

import { Illustration } from './Illustration';

const CENTER = { cx: 160, cy: 82 };
const RINGS = [
  { r: 80, fillOpacity: 0.07 },
  { r: 58, fillOpacity: 0.14 },
  { r: 36, fillOpacity: 1 },
];

/** A ticked target at the apex of a flight arc. It scales to fit `style`. */
export function Bullseye({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return (
    <Illustration viewBox="0 0 320 204" style={style}>
      <Path
        d="M44 178Q160 -14 276 178"
        stroke={colors.success}
        strokeWidth={3.5}
        strokeDasharray="0.1 11"
      />
      {RINGS.map((ring) => (
        <Circle key={ring.r} {...CENTER} {...ring} fill={colors.success} />
      ))}
      <Path d="M145 83l10 10l20 -21" stroke={colors.background} strokeWidth={6} />
      <Path d="M22 192h40M258 192h40" stroke={colors.textSecondary} strokeWidth={4} />
    </Illustration>
  );
}
