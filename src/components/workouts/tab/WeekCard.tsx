import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, IconTile, Row } from '@/components/ui';
import { useActiveDates, useIsStreakLoading, useStreak } from '@/hooks/useStreak';
import { useToday } from '@/hooks/useToday';
import { formatLocalDate } from '@/logic/dateFormat';
import { getWeekDates } from '@/logic/streak';
import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

function getStreakHint(streak: number, isActiveToday: boolean): string {
  if (isActiveToday) return 'Today counts. Nice work.';
  return `Train or measure today to ${streak === 0 ? 'start one' : 'keep it'}.`;
}

/** The streak and this week's active days. */
export function WeekCard(): ReactNode {
  const styles = useStyles(createStyles);
  const today = useToday();
  const activeDates = useActiveDates();
  const streak = useStreak();
  const isLoading = useIsStreakLoading();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Flame} color={streak > 0 ? 'accent' : 'textSecondary'} />
        <View style={styles.summary}>
          <Row
            accessible
            aria-label={`Streak: ${isLoading ? 'not loaded' : streak}`}
            align="baseline"
          >
            <AppText variant="numberLarge">{isLoading ? '–' : streak}</AppText>
            <AppText variant="bodyStrong">day streak</AppText>
          </Row>
          <AppText variant="secondary" color="textSecondary">
            {isLoading
              ? 'Waiting for your history.'
              : getStreakHint(streak, activeDates.has(today))}
          </AppText>
        </View>
      </Row>
      <Row gap="xs" justify="space-between">
        {getWeekDates(today).map((localDate) => {
          const isActive = activeDates.has(localDate);
          const isToday = localDate === today;
          const textColor = isToday ? 'textPrimary' : 'textSecondary';
          return (
            <View
              key={localDate}
              accessible
              aria-label={`${formatLocalDate(localDate, 'EEEE')}: ${isActive ? 'active' : 'no activity'}`}
              style={styles.day}
            >
              <View style={[styles.circle, isToday && styles.today, isActive && styles.active]}>
                {isActive ? (
                  <Icon icon={Check} color="onAccent" />
                ) : (
                  <AppText variant="numberCaption" color={textColor}>
                    {formatLocalDate(localDate, 'd')}
                  </AppText>
                )}
              </View>
              <AppText variant={isToday ? 'captionStrong' : 'caption'} color={textColor}>
                {formatLocalDate(localDate, 'EEE')}
              </AppText>
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    summary: { flex: 1 },
    day: { alignItems: 'center', gap: spacing.xs },
    circle: {
      width: 34,
      height: 34,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceRaised,
    },
    today: { borderWidth: 1.5, borderColor: colors.accent },
    active: { backgroundColor: colors.accent },
  });
