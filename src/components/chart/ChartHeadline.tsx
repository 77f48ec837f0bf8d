import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordStatusBadge } from '@/components/progress/RecordStatusBadge';
import { AppText, Badge, Icon, MetricValue, Row, Touchable } from '@/components/ui';
import type { DailyBest } from '@/logic/dailyBests';
import { formatDayAndMonth, formatRelativeDate } from '@/logic/dateFormat';
import { addDays } from '@/logic/dates';
import type { ProgressSeries } from '@/logic/progress/progressSeries';
import { describeChange } from '@/logic/progress/progressText';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

/** The arrows follow the graph, on which better is up for every metric. */
const CHANGE_BADGES = {
  better: { color: 'success', icon: ArrowUp },
  worse: { color: 'error', icon: ArrowDown },
  equal: { color: 'textSecondary', icon: Equal },
} as const;

interface Props {
  series: ProgressSeries;
  selectedBest: DailyBest | undefined;
  onClearSelection(): void;
}

function formatLatestDate({ summary: { latest }, today }: ProgressSeries): string {
  if (latest.localDate === today) return 'today';
  if (latest.localDate === addDays(today, -1)) return 'yesterday';
  return formatDayAndMonth(latest.localDate, today);
}

/** Shows the selected point, or else the latest value and the change over the period. */
export function ChartHeadline({ series, selectedBest, onClearSelection }: Props): ReactNode {
  const change = selectedBest ? null : describeChange(series);
  const { value, measurement } = selectedBest ?? series.summary.latest;
  return (
    <View testID="chart-headline" style={styles.headline}>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.date}
      >
        {selectedBest
          ? formatRelativeDate(selectedBest.localDate, series.today)
          : `Latest · ${formatLatestDate(series)}`}
      </AppText>
      <Row justify="space-between">
        <MetricValue metric={series.metric} value={value} variant="numberXLarge" />
        <View style={styles.badge}>
          {change ? (
            <Badge label={change.text} {...CHANGE_BADGES[change.direction]} />
          ) : (
            <RecordStatusBadge measurement={measurement} currentRecord={series.currentRecord} />
          )}
        </View>
      </Row>
      {selectedBest && (
        <Touchable label="Show latest" onPress={onClearSelection} style={styles.clearButton}>
          <Icon icon={X} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  date: { marginRight: spacing.xl },
  badge: { flexShrink: 1 },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
