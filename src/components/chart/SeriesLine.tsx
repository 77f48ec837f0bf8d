import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import type { ChartLayout } from '@/logic/progress/chartLayout';
import type { Position } from '@/logic/progress/geometry';

/** The room that LineChart keeps above `maxValue`. It draws `maxValue` one point higher still. */
const TOP_PADDING = 10;

interface Props {
  layout: ChartLayout;
  color: string;
}

/**
 * The line and its area. LineChart gets coordinates instead of values, with scales of 1, so it
 * aligns with the other layers. Its path holds NaN for a single point, which is left to the markers.
 */
export function SeriesLine({ layout: { points, plot, size }, color }: Props): ReactNode {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const plotHeight = plot.bottom - plot.top;
  const toDataItem = ({ x, y }: Position): lineDataItem => ({
    x,
    value: plot.bottom - y,
    labelComponent: () => null,
  });
  return (
    <View
      aria-hidden
      testID="series-line"
      style={[styles.layer, { top: plot.top - TOP_PADDING + 1 }]}
    >
      <LineChart
        // LineChart mounts two label views for each item of `data`, and none for `data2`.
        data={[firstPoint, lastPoint].map(toDataItem)}
        // An empty index range, so that `data` gets no SVG layer of its own.
        endIndex1={-1}
        data2={points.map(toDataItem)}
        width={size.width}
        height={plotHeight}
        maxValue={plotHeight}
        xScale={1}
        initialSpacing={firstPoint.x}
        // The area closes at `spacing × (data.length − 1)`, whatever the last `x` is.
        spacing={lastPoint.x - firstPoint.x}
        yAxisExtraHeight={TOP_PADDING}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        // Its entry animations run on the JavaScript thread even when nothing shows them.
        animationDuration={0}
        color2={color}
        thickness={2.5}
        strokeLinecap="round"
        areaChart2
        startFillColor={color}
        endFillColor={color}
        startOpacity={0.3}
        endOpacity={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0 },
});
