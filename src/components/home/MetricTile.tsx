import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, MetricValue, Row, Touchable } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import type { MetricTileState, TileStatus } from '@/hooks/home/useMetricTiles';
import { openCapture, openMeasurement, openProgress } from '@/hooks/navigation';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import type { Metric } from '@/logic/metrics';
import { formatMetricValue, formatValueWithUnit } from '@/logic/valueFormat';
import { useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, spacing, type ColorToken, type ThemeColors } from '@/theme';

import { Sparkline } from './Sparkline';

const ICON_GAP = 6;
/** Keeps the record on one line, so that the dividers of adjacent tiles stay aligned. */
const RECORD_MAX_FONT_SCALE = 1.15;

const STATUS_DISPLAY: Record<TileStatus, { label: string; icon: LucideIcon; color: ColorToken }> = {
  never_measured: { label: 'Tap to measure', icon: CirclePlus, color: 'textPrimary' },
  pending: { label: 'Result pending', icon: CloudUpload, color: 'accent' },
  measured_today: { label: 'Measured today', icon: CircleCheck, color: 'success' },
  not_measured_today: { label: 'Not yet today', icon: CircleDashed, color: 'textSecondary' },
};

const METRIC_DESCRIPTIONS: Record<Metric, string> = {
  standing: 'Straight up',
  approach: 'With a run-up',
  reach: 'Your highest touch',
  sprint10: 'First-step speed',
};

export function MetricTile({ metric, summary, status }: MetricTileState): ReactNode {
  const styles = useStyles(createStyles);
  const { name, icon } = METRIC_DISPLAY[metric];
  const statusDisplay = STATUS_DISPLAY[status];
  const valueLabel = summary ? formatValueWithUnit(metric, summary.latestValue) : 'no result';

  return (
    <Card style={styles.tile}>
      <Touchable
        label={`${name}, ${valueLabel}, ${statusDisplay.label}`}
        style={styles.body}
        onPress={() => (status === 'never_measured' ? openCapture(metric) : openProgress(metric))}
      >
        <Row style={styles.heading}>
          <Icon icon={icon} color={metric} />
          <AppText variant="secondaryStrong" style={styles.text}>
            {name}
          </AppText>
        </Row>
        {summary ? (
          <Row gap="xs" justify="space-between">
            <MetricValue metric={metric} value={summary.latestValue} variant="numberLarge" />
            <Sparkline metric={metric} values={summary.sparklineValues} />
          </Row>
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {METRIC_DESCRIPTIONS[metric]}
          </AppText>
        )}
        <Row style={styles.caption}>
          <Icon icon={statusDisplay.icon} color={statusDisplay.color} size="sm" />
          <AppText variant="caption" color={statusDisplay.color} style={styles.text}>
            {statusDisplay.label}
          </AppText>
        </Row>
      </Touchable>
      {summary && <RecordLink record={summary.record} />}
    </Card>
  );
}

/** Opens the record even when the free window hides it, so that a mistaken one can be deleted. */
function RecordLink({ record }: { record: Measurement }): ReactNode {
  const styles = useStyles(createStyles);
  const { id, metric } = record;
  const value = getMeasurementValue(record);
  return (
    <Touchable
      label={`${METRIC_DISPLAY[metric].name} record, ${formatValueWithUnit(metric, value)}`}
      onPress={() => openMeasurement(id)}
    >
      <Row style={[styles.caption, styles.record]}>
        <Icon icon={Trophy} color="personalRecord" size="sm" />
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={RECORD_MAX_FONT_SCALE}
          style={styles.text}
        >
          {`Record ${formatMetricValue(metric, value)}`}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size="sm" />
      </Row>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: { flexGrow: 1, gap: 0, padding: 0 },
    body: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
    heading: { gap: ICON_GAP, marginBottom: spacing.xs },
    caption: { gap: ICON_GAP },
    text: { flex: 1 },
    description: { flexGrow: 1, marginBottom: spacing.sm },
    record: {
      minHeight: MIN_TOUCH_SIZE,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
