import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Row } from '@/components/ui';
import type { ChartLayout } from '@/logic/progress/chartLayout';
import type { ProgressSeries } from '@/logic/progress/progressSeries';
import { AGGREGATION_LABELS } from '@/logic/progress/progressText';
import { useColors, useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

import { ATTEMPT_OPACITY } from './markerPaths';

interface Props {
  series: ProgressSeries;
  layout: ChartLayout;
}

/** Names only the marks that `layout` draws. */
export const ChartLegend = memo(function ChartLegend({ series, layout }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);

  function renderItem(label: string, symbolStyle: StyleProp<ViewStyle>): ReactNode {
    return (
      <View style={styles.item}>
        <View style={symbolStyle} />
        <AppText variant="numberCaption" color="textSecondary">
          {label}
        </AppText>
      </View>
    );
  }

  const lineStyle = [styles.line, { backgroundColor: colors[series.metric] }];
  return (
    <Row gap="md" justify="center" style={styles.legend}>
      {renderItem(AGGREGATION_LABELS[series.aggregation], lineStyle)}
      {layout.attempts.length > 0 && renderItem('Attempt', styles.attempt)}
      {layout.recordMarkers.length > 0 && renderItem('Record', styles.record)}
      {layout.trendLine && renderItem('Trend', styles.trend)}
    </Row>
  );
});

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    legend: { flexWrap: 'wrap', rowGap: 0, marginTop: spacing.md, paddingHorizontal: spacing.sm },
    item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    line: { width: 12, height: 3, borderRadius: radius.pill },
    attempt: {
      width: 5,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.textSecondary,
      opacity: ATTEMPT_OPACITY,
    },
    record: {
      width: 7,
      height: 7,
      backgroundColor: colors.personalRecord,
      transform: [{ rotate: '45deg' }],
    },
    // The two side borders are the dashes.
    trend: {
      width: 11,
      height: 1.5,
      borderLeftWidth: 4,
      borderRightWidth: 4,
      borderColor: colors.textSecondary,
    },
  });
