import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/store/ThemeContext';

export function BrandMark({ size = 28 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round">
      <Path d="M9 36Q24 0 39 36" stroke={colors.accent} strokeWidth={5} />
      <Path d="M3 44H14M34 44H45" stroke={colors.textPrimary} strokeWidth={3.5} />
      <Circle cx={24} cy={7} r={4.5} fill={colors.personalRecord} />
    </Svg>
  );
}
