import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, TouchableCard } from '@/components/ui';
import { openSavedLog } from '@/hooks/workouts/workoutNavigation';
import { formatLocalDate, formatRelativeDate } from '@/logic/dateFormat';
import type { LocalDate } from '@/logic/dates';
import type { WorkoutLog } from '@/logic/workout';
import { calculateLogTotals } from '@/logic/workouts/logHistory';
import { formatSetProgress, formatVolume } from '@/logic/workouts/workoutFormat';
import { useStyles } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type ThemeColors } from '@/theme';

interface Props {
  log: WorkoutLog;
  today: LocalDate;
}

export const LogRow = memo(function LogRow({ log, today }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const { volumeKg } = calculateLogTotals(log);
  const setProgress = formatSetProgress(log.sets);
  const summary = volumeKg > 0 ? `${setProgress} · ${formatVolume(volumeKg)}` : setProgress;
  return (
    <TouchableCard
      label={`${formatRelativeDate(log.localDate, today)}: ${log.workoutName}, ${summary}`}
      onPress={() => openSavedLog(log.id)}
      style={styles.row}
    >
      <View style={styles.date}>
        <AppText variant="caption" color="textSecondary">
          {formatLocalDate(log.localDate, 'MMM')}
        </AppText>
        <AppText variant="number" style={styles.dayOfMonth}>
          {formatLocalDate(log.localDate, 'd')}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{log.workoutName}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {summary}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </TouchableCard>
  );
});

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
    date: {
      minWidth: MIN_TOUCH_SIZE,
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radius.sm,
      backgroundColor: colors.surfaceRaised,
    },
    dayOfMonth: { marginTop: -spacing.xs },
    text: { flex: 1 },
  });
