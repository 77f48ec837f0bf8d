import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartLayout } from '@/logic/progress/chartLayout';
import { useColors } from '@/store/ThemeContext';

/** The lines behind the series: value ticks, guides and the trend. */
export function ChartGrid({ layout }: { layout: ChartLayout }): ReactNode {
  const colors = useColors();
  const { size, plot, valueTicks, guideLines, trendLine } = layout;
  const getRulePath = ({ y }: { y: number }): string => `M${plot.left} ${y}H${plot.right}`;

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path d={valueTicks.map(getRulePath).join('')} stroke={colors.border} />
      {[...guideLines].reverse().map((guide) => (
        <Path
          key={guide.label}
          d={getRulePath(guide)}
          stroke={guide.kind === 'goal' ? colors.success : colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="6 4"
        />
      ))}
      {trendLine && (
        <Path
          d={`M${trendLine.start.x} ${trendLine.start.y}L${trendLine.end.x} ${trendLine.end.y}`}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeDasharray="2 4"
        />
      )}
    </Svg>
  );
}
