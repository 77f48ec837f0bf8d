import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Bullseye } from '@/components/illustration/Bullseye';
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
import { useBaselineText } from '@/hooks/goals/useBaselineText';
import { useGoalEditor } from '@/hooks/goals/useGoalEditor';
import { useGoalStatusText } from '@/hooks/goals/useGoalStatusText';
import type { Goal } from '@/logic/goal';

import { DeleteGoalButton } from './DeleteGoalButton';

export function AchievedGoalScreen({ goal }: { goal: Goal }): ReactNode {
  const { metric, targetValue } = goal;
  const editor = useGoalEditor(goal);
  const statusText = useGoalStatusText(goal, 'achieved');
  const baselineText = useBaselineText(goal);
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
      <Bullseye style={styles.drawing} />
      <Badge label={statusText} color="success" />
      <SectionLabel>{METRIC_DISPLAY[metric].name}</SectionLabel>
      <MetricValue metric={metric} value={targetValue} variant="numberHero" color={metric} />
      {baselineText !== null && (
        <AppText color="textSecondary" align="center">
          {`You started from ${baselineText}.`}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  drawing: { alignSelf: 'stretch', flexGrow: 1, minHeight: 120, maxHeight: 240 },
});
