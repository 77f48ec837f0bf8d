import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Notice, ProgressBar, Row, TouchableCard } from '@/components/ui';
import { useStoredDrafts } from '@/hooks/workouts/useStoredDrafts';
import { startWorkout } from '@/hooks/workouts/workoutNavigation';
import { countDoneSets, getDraftSets } from '@/logic/workouts/logDraft';
import { formatSetProgress } from '@/logic/workouts/workoutFormat';
import { useStyles } from '@/store/ThemeContext';
import type { ThemeColors } from '@/theme';

/** One card for each log in progress. */
export function DraftCards(): ReactNode {
  const styles = useStyles(createStyles);
  const { status, drafts } = useStoredDrafts();
  if (status === 'unreadable') {
    return (
      <Notice
        severity="error"
        message="Workouts in progress couldn’t be read. Open this tab again to retry."
      />
    );
  }
  return drafts.map((draft) => {
    const sets = getDraftSets(draft);
    return (
      <TouchableCard
        key={draft.workoutId}
        label={`Resume ${draft.workoutName}, ${formatSetProgress(sets)}`}
        onPress={() => startWorkout(draft.workoutId)}
        style={styles.card}
      >
        <Row gap="md">
          <View style={styles.text}>
            <AppText variant="bodyStrong">{draft.workoutName}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {`In progress · ${formatSetProgress(sets)}`}
            </AppText>
          </View>
          <Badge label="Resume" color="accent" icon={Timer} />
        </Row>
        <ProgressBar label="Sets done" fraction={countDoneSets(sets) / sets.length} />
      </TouchableCard>
    );
  });
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { borderColor: colors.accent },
    text: { flex: 1 },
  });
