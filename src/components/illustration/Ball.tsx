import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Sport } from '@/logic/profile';
import { useColors } from '@/store/ThemeContext';

const SEAM_PATHS: Record<Sport, string> = {
  basketball: 'M-12 0H12M0-12V12M-8.5-8.5Q-2 0-8.5 8.5M8.5-8.5Q2 0 8.5 8.5',
  volleyball:
    'M0 0Q-3-6 0-12M0 0Q6.7 0.4 10.4 6M0 0Q-3.7 5.6-10.4 6' +
    'M-1.5-6Q6-6.5 11.6-3M6 1.7Q2.6 8.4-3.2 11.5M-4.4 4.3Q-8.6-2-8.4-8.5',
};

export function Ball({ sport, x, y }: { sport: Sport; x: number; y: number }): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y}) rotate(25)`}>
      <Circle r={12} fill={colors.accent} />
      <Path d={SEAM_PATHS[sport]} stroke={colors.background} strokeWidth={1.1} />
    </G>
  );
}
