import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui';
import type { DailyBest } from '@/logic/dailyBests';
import type { GoalTarget } from '@/logic/goal';
import { calculateImprovement, isSprint } from '@/logic/metrics';
import { formatTargetValue, formatValueWithUnit } from '@/logic/valueFormat';
import { useColors } from '@/store/ThemeContext';
import { getTint } from '@/theme';

const HEIGHT = 120;
const INSET = 12;
const AREA_BOTTOM = HEIGHT - 6;
const LINE_BOTTOM = HEIGHT - 24;

interface Props {
  target: GoalTarget;
  targetDayIndex: number;
  dailyBests: readonly DailyBest[];
}

/** Draws `dailyBests`, continued by a dotted line to the target on its estimated date. Better is up. */
export function GoalProjection({ target, targetDayIndex, dailyBests }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { metric, targetValue } = target;
  const first = dailyBests[0];
  const latest = dailyBests.at(-1);
  if (!first || !latest) return null;

  const remainingValue = calculateImprovement(metric, targetValue, latest.value);
  const values = [targetValue, ...dailyBests.map(({ value }) => value)];
  const xScale = scaleLinear([first.dayIndex, targetDayIndex], [INSET, width - INSET]);
  const yScale = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    isSprint(metric) ? [INSET, LINE_BOTTOM] : [LINE_BOTTOM, INSET],
  );
  const points = dailyBests
    .map(({ dayIndex, value }) => `${xScale(dayIndex)},${yScale(value)}`)
    .join(' ');
  const [latestX, latestY] = [xScale(latest.dayIndex), yScale(latest.value)];
  const [targetX, targetY] = [xScale(targetDayIndex), yScale(targetValue)];

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Polygon
          points={`${INSET},${AREA_BOTTOM} ${points} ${targetX},${targetY} ${targetX},${AREA_BOTTOM}`}
          fill={getTint(colors.success)}
        />
        <Line
          x1={latestX}
          y1={latestY}
          x2={targetX}
          y2={targetY}
          stroke={colors.success}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
        />
        <Polyline points={points} stroke={colors[metric]} strokeWidth={2.5} />
        <Circle cx={latestX} cy={latestY} r={4.5} fill={colors[metric]} />
        <Circle cx={targetX} cy={targetY} r={10} fill={colors.surface} stroke={colors.success} />
        <Circle cx={targetX} cy={targetY} r={4.5} fill={colors.success} />
      </Svg>
      <AppText variant="caption" color="textSecondary" align="center">
        {`${formatTargetValue(metric, remainingValue)} to go from your latest ${formatValueWithUnit(metric, latest.value)}`}
      </AppText>
    </View>
  );
}
