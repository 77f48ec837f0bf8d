import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, ProgressBar, Row } from '@/components/ui';
import { useGoals } from '@/hooks/useGoals';
import { calculateGoalProgress, isTargetReached, type Goal } from '@/logic/goal';
import type { Metric } from '@/logic/metrics';
import { formatTargetValue, formatValueWithUnit } from '@/logic/valueFormat';

function GoalProgressCard({ goal, value }: { goal: Goal; value: number }): ReactNode {
  const { fraction, remainingValue } = calculateGoalProgress(goal, value);
  const title = `Goal: ${formatTargetValue(goal.metric, goal.targetValue)}`;
  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="bodyStrong">{title}</AppText>
        {isTargetReached(goal, value) ? (
          <AppText variant="secondaryStrong" color="success">
            Goal achieved
          </AppText>
        ) : (
          <AppText variant="secondary" color="textSecondary">
            {formatValueWithUnit(goal.metric, remainingValue)} to go
          </AppText>
        )}
      </Row>
      <ProgressBar label={title} fraction={fraction} />
    </Card>
  );
}

/** Where `value` stands against each active goal of `metric`. */
export function ResultGoals({ metric, value }: { metric: Metric; value: number }): ReactNode {
  const { activeGoals } = useGoals();
  return activeGoals
    .filter((goal) => goal.metric === metric)
    .map((goal) => <GoalProgressCard key={goal.id} goal={goal} value={value} />);
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
});
