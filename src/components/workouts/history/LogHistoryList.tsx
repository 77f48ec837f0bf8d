import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { HiddenHistoryCard } from '@/components/history/HiddenHistoryCard';
import { AppText, EmptyState, Row, SectionLabel } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useLogHistory } from '@/hooks/workouts/useLogHistory';
import { useAreWorkoutsLoading } from '@/hooks/workouts/useWorkouts';
import { returnToWorkouts } from '@/hooks/workouts/workoutNavigation';
import { formatLocalDate } from '@/logic/dateFormat';
import { formatCount } from '@/logic/valueFormat';
import { groupLogsByMonth } from '@/logic/workouts/logHistory';
import { spacing } from '@/theme';

import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';
import { LogRow } from './LogRow';

export function LogHistoryList(): ReactNode {
  const today = useToday();
  const isLoading = useAreWorkoutsLoading();
  const { visibleLogs, hiddenLogs } = useLogHistory();
  const sections = useMemo(
    () =>
      groupLogsByMonth(visibleLogs).map(([localMonth, logs]) => ({ key: localMonth, data: logs })),
    [visibleLogs],
  );

  if (isLoading && sections.length === 0) return <WorkoutsPlaceholder />;
  return (
    <SectionList
      sections={sections}
      windowSize={7}
      showsVerticalScrollIndicator={false}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <Row align="baseline" justify="space-between" style={styles.sectionHeader}>
          <SectionLabel>{formatLocalDate(`${section.key}-01`, 'MMMM yyyy')}</SectionLabel>
          {hiddenLogs.length === 0 && (
            <AppText variant="caption" color="textSecondary">
              {formatCount(section.data.length, 'workout')}
            </AppText>
          )}
        </Row>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <LogRow log={item} today={today} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title="No recent logs"
          message="Each workout that you save appears here."
          action={{ label: 'Choose a workout', onPress: returnToWorkouts }}
        />
      }
      ListFooterComponent={<HiddenHistoryCard noun="log" itemCount={hiddenLogs.length} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
