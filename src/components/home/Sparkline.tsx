import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getSparklineDomain } from '@/logic/home/metricSummary';
import { isSprint, type Metric } from '@/logic/metrics';
import { useColors } from '@/store/ThemeContext';

const HEIGHT = 26;
const WIDTH_RANGE = { min: 20, max: 64 };
const DOT_RADIUS = 3;

interface Props {
  metric: Metric;
  values: readonly number[];
}

/** Fills the space left in its row. Better is up, so a faster sprint rises. */
export function Sparkline({ metric, values }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lastValue = values.at(-1);
  if (lastValue === undefined || values.length === 1) return null;

  const [top, bottom] = [DOT_RADIUS, HEIGHT - DOT_RADIUS];
  const xScale = scaleLinear([0, values.length - 1], [DOT_RADIUS, width - DOT_RADIUS]);
  const yScale = scaleLinear(
    getSparklineDomain(metric, values),
    isSprint(metric) ? [top, bottom] : [bottom, top],
  );

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width >= WIDTH_RANGE.min && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={values
              .map((value, valueIndex) => `${xScale(valueIndex)},${yScale(value)}`)
              .join(' ')}
            fill="none"
            stroke={colors[metric]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={xScale(values.length - 1)}
            cy={yScale(lastValue)}
            r={DOT_RADIUS}
            fill={colors[metric]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxWidth: WIDTH_RANGE.max, height: HEIGHT },
});
