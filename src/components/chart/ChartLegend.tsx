import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import type { ChartLayout } from '@/logic/progress/chartLayout';
import type { ProgressSeries } from '@/logic/progress/progressSeries';
import { AGGREGATION_LABELS } from '@/logic/progress/progressText';
import { useColors } from '@/store/ThemeContext';
import { radius, spacing } from '@/theme';

import { ATTEMPT_OPACITY } from './markerPaths';
import { RecordSymbol } from './RecordSymbol';

interface Props {
  series: ProgressSeries;
  layout: ChartLayout;
}

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row gap="xs">
      {children}
      <AppText variant="numberCaption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

/** Names only the marks that `layout` draws. */
export const ChartLegend = memo(function ChartLegend({ series, layout }: Props): ReactNode {
  const colors = useColors();

  if (series.summary.first === series.summary.latest) {
    return (
      <AppText variant="numberCaption" color="textSecondary" align="center" style={styles.legend}>
        Measure on another day to draw your line
      </AppText>
    );
  }
  return (
    <View style={[styles.legend, styles.items]}>
      <LegendItem label={AGGREGATION_LABELS[series.aggregation]}>
        <View style={[styles.line, { backgroundColor: colors[series.metric] }]} />
      </LegendItem>
      {layout.attempts.length > 0 && (
        <LegendItem label="Attempt">
          <View style={[styles.attempt, { backgroundColor: colors.textSecondary }]} />
        </LegendItem>
      )}
      {layout.recordMarkers.length > 0 && (
        <LegendItem label="Record">
          <RecordSymbol />
        </LegendItem>
      )}
      {layout.trendLine && (
        <LegendItem label="Trend">
          <View style={[styles.trend, { borderColor: colors.textSecondary }]} />
        </LegendItem>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { marginTop: spacing.md, paddingHorizontal: spacing.sm },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  line: { width: 12, height: 3, borderRadius: radius.pill },
  attempt: {
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    opacity: ATTEMPT_OPACITY,
  },
  // The two side borders are the dashes.
  trend: {
    width: 11,
    height: 1.5,
    borderLeftWidth: 4,
    borderRightWidth: 4,
  },
});
