import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Badge,
  Button,
  MetricValue,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useGoalEditor } from '@/hooks/goals/useGoalEditor';
import { useGoalStatusText } from '@/hooks/goals/useGoalStatusText';
import type { Goal } from '@/logic/goal';
import { formatTargetValue } from '@/logic/valueFormat';

import { DeleteGoalButton } from './DeleteGoalButton';

export function AchievedGoalScreen({ goal }: { goal: Goal }): ReactNode {
  const { metric, targetValue, baselineValue } = goal;
  const editor = useGoalEditor(goal);
  const statusText = useGoalStatusText(goal, 'achieved');
  return (
    <Screen
      header={
        <ScreenHeader title="Goal achieved" trailing={<DeleteGoalButton editor={editor} />} />
      }
      footer={
        <Button
          label="Set the next goal"
          onPress={() => router.replace({ pathname: '/goals/edit', params: { metric } })}
        />
      }
      contentStyle={styles.content}
    >
      <Badge label={statusText} icon={CircleCheck} color="success" />
      <SectionLabel>{METRIC_DISPLAY[metric].name}</SectionLabel>
      <MetricValue metric={metric} value={targetValue} variant="numberHero" color={metric} />
      {baselineValue !== null && (
        <AppText color="textSecondary" align="center">
          {`You started from ${formatTargetValue(metric, baselineValue)}.`}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
