import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartLayout } from '@/logic/progress/chartLayout';
import type { Box } from '@/logic/progress/geometry';
import { useColors } from '@/store/ThemeContext';

function getBoxPath({ left, right, top, bottom }: Box): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** The lines behind the series: value ticks, guides and the trend. */
export function ChartGrid({ layout }: { layout: ChartLayout }): ReactNode {
  const colors = useColors();
  const { size, plot, valueTicks, guideLines, trendLine, labels } = layout;
  const getRulePath = ({ y }: { y: number }): string => `M${plot.left} ${y}H${plot.right}`;

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Path d={valueTicks.map(getRulePath).join('')} stroke={colors.border} />
      {/* Covers the part of a value tick's line that would strike through a label. */}
      {labels.length > 0 && <Path d={labels.map(getBoxPath).join('')} fill={colors.surface} />}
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
