import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import type { DailyBest } from '@/logic/dailyBests';
import type { GoalTarget } from '@/logic/goals/goalForm';
import { isSprint } from '@/logic/metrics';
import { useColors } from '@/store/ThemeContext';
import { getTint } from '@/theme';

const HEIGHT = 104;
const INSET = 12;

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

  const values = [targetValue, ...dailyBests.map(({ value }) => value)];
  const xScale = scaleLinear([first.dayIndex, targetDayIndex], [INSET, width - INSET]);
  const yScale = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    isSprint(metric) ? [INSET, HEIGHT - INSET] : [HEIGHT - INSET, INSET],
  );
  const latestCenter = { cx: xScale(latest.dayIndex), cy: yScale(latest.value) };
  const targetCenter = { cx: xScale(targetDayIndex), cy: yScale(targetValue) };

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Line
          x1={latestCenter.cx}
          y1={latestCenter.cy}
          x2={targetCenter.cx}
          y2={targetCenter.cy}
          stroke={colors.success}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
        />
        <Polyline
          points={dailyBests
            .flatMap(({ dayIndex, value }) => [xScale(dayIndex), yScale(value)])
            .join(' ')}
          stroke={colors[metric]}
          strokeWidth={2.5}
        />
        <Circle {...latestCenter} r={4.5} fill={colors[metric]} />
        <Circle {...targetCenter} r={10} fill={getTint(colors.success)} stroke={colors.success} />
        <Circle {...targetCenter} r={4.5} fill={colors.success} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT },
});
