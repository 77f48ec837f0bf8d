import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useChartSize } from '@/hooks/progress/useChartSize';
import { usePointSelection } from '@/hooks/progress/usePointSelection';
import { buildChartLayout } from '@/logic/progress/chartLayout';
import type { Guide } from '@/logic/progress/guides';
import type { ProgressSeries } from '@/logic/progress/progressSeries';
import { describePoint, describeSeries } from '@/logic/progress/progressText';
import { spacing } from '@/theme';

import { ChartCursor } from './ChartCursor';
import { ChartHeadline } from './ChartHeadline';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  series: ProgressSeries;
  guides: readonly Guide[];
}

/** The graph card. The selection is its own state, so a drag re-renders only the headline and cursor. */
export function ProgressChart({ series, guides }: Props): ReactNode {
  const size = useChartSize();
  const layout = useMemo(() => buildChartLayout(series, guides, size), [series, guides, size]);
  const { selectedPoint, gesture, stepSelection, clearSelection } = usePointSelection(
    layout.points,
  );

  return (
    <Card style={styles.card}>
      <ChartHeadline
        series={series}
        selectedBest={selectedPoint?.best}
        onClearSelection={clearSelection}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`${METRIC_DISPLAY[series.metric].name} graph. ${describeSeries(series, guides)}`}
          aria-valuetext={
            selectedPoint ? describePoint(series, selectedPoint.best) : 'No point selected'
          }
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={{ height: size.height }}
        >
          <ChartPlot layout={layout} metric={series.metric} period={series.period} />
          {selectedPoint && <ChartCursor point={selectedPoint} plot={layout.plot} />}
        </View>
      </GestureDetector>
      <ChartLegend series={series} layout={layout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: spacing.md, overflow: 'hidden' },
});
