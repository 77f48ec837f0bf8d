import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { useIsPro } from '@/hooks/useEntitlement';
import { useToday } from '@/hooks/useToday';
import { toDayIndex } from '@/logic/dates';
import type { GoalTarget } from '@/logic/goal';
import { explainEstimate, type EstimateExplanation } from '@/logic/goals/estimateText';
import { estimateGoalDate, getVisibleDailyBests } from '@/logic/goals/goalEstimate';
import type { Measurement } from '@/logic/measurement';
import { spacing, type ColorToken } from '@/theme';

import { GoalProjection } from './GoalProjection';

interface Props {
  /** Undefined while the typed target is invalid. */
  target: GoalTarget | undefined;
  history: readonly Measurement[];
}

export function GoalEstimateCard({ target, history }: Props): ReactNode {
  const today = useToday();
  const isPro = useIsPro();
  if (!target) {
    return (
      <Card>
        <EstimateText
          headline="Pick a target"
          detail={
            history.length > 0
              ? 'Aim past your record to see when you could get there.'
              : 'The date is worked out from your own pace.'
          }
        />
      </Card>
    );
  }

  const estimate = estimateGoalDate(target, history, today);
  return (
    <Card>
      <EstimateText
        {...explainEstimate(estimate, target.metric, today)}
        color={estimate.type === 'date' ? 'success' : undefined}
      />
      {estimate.type === 'date' && (
        <GoalProjection
          target={target}
          targetDayIndex={toDayIndex(estimate.date)}
          dailyBests={getVisibleDailyBests(history, today, isPro)}
        />
      )}
    </Card>
  );
}

function EstimateText({
  headline,
  detail,
  color,
}: EstimateExplanation & { color?: ColorToken }): ReactNode {
  return (
    <View accessible aria-live="polite" style={styles.text}>
      <AppText variant="caption" color="textSecondary">
        Estimated date
      </AppText>
      <AppText variant="heading" color={color}>
        {headline}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
