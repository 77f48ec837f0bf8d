import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Row } from '@/components/ui';
import {
  FREE_ACTIVE_GOAL_LIMIT,
  FREE_HISTORY_DAY_COUNT,
  FREE_LIMITS,
  FREE_MONTHLY_CARD_LIMIT,
  type FreeLimit,
} from '@/logic/freeLimits';
import { useStyles } from '@/store/ThemeContext';
import { getTint, radius, spacing, type ThemeColors } from '@/theme';

const FEATURES: Record<FreeLimit, { name: string; free: string; pro: string }> = {
  measurements: { name: 'Results per metric', free: '1 a day', pro: 'Unlimited' },
  history: { name: 'History', free: `${FREE_HISTORY_DAY_COUNT} days`, pro: 'All time' },
  goals: { name: 'Active goals', free: `${FREE_ACTIVE_GOAL_LIMIT}`, pro: 'Unlimited' },
  cards: { name: 'Cards a month', free: `${FREE_MONTHLY_CARD_LIMIT}`, pro: 'Unlimited' },
  workouts: { name: 'Workouts', free: 'Your own', pro: '+ Tailored' },
};

export function PlanComparison({ limit }: { limit?: FreeLimit }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Row aria-hidden gap="xs" justify="flex-end" style={styles.row}>
        <AppText variant="sectionLabel" color="textSecondary" style={styles.free}>
          Free
        </AppText>
        <AppText variant="sectionLabel" color="accent" style={styles.pro}>
          Pro
        </AppText>
      </Row>
      {FREE_LIMITS.map((featureLimit) => {
        const { name, free, pro } = FEATURES[featureLimit];
        const isMet = featureLimit === limit;
        return (
          <Row
            key={featureLimit}
            accessible
            aria-label={`${name}. Free: ${free}. Pro: ${pro}`}
            gap="xs"
            style={[styles.row, isMet && styles.metRow]}
          >
            <AppText variant="secondary" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="secondary" color="textSecondary" style={styles.free}>
              {free}
            </AppText>
            <AppText
              variant="secondaryStrong"
              color={isMet ? 'accent' : 'textPrimary'}
              style={styles.pro}
            >
              {pro}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { gap: 0, padding: spacing.xs },
    row: { minHeight: 33, paddingLeft: spacing.md, borderRadius: radius.sm },
    metRow: { backgroundColor: getTint(colors.accent) },
    name: { flex: 1 },
    free: { width: '24%', textAlign: 'center' },
    pro: { width: '32%', textAlign: 'center' },
  });
