import { sum } from 'd3-array';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  Button,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  StatTiles,
} from '@/components/ui';
import { useStoredDrafts } from '@/hooks/workouts/useStoredDrafts';
import { openWorkoutEditor, startWorkout } from '@/hooks/workouts/workoutNavigation';
import type { Exercise, Workout, WorkoutFocus } from '@/logic/workout';
import {
  estimateDurationMin,
  formatLoadWithUnit,
  formatRest,
  formatSetsAndReps,
} from '@/logic/workouts/workoutFormat';
import { spacing } from '@/theme';

import { CardList } from './CardList';
import { FOCUS_DISPLAY } from './focusDisplay';
import { GuidanceDisclaimer } from './GuidanceDisclaimer';

const JUMP_ADVICE = 'Warm up for 10 minutes first. Leave two days between sessions with jumps.';
const ADVICE_BY_FOCUS: Record<WorkoutFocus, string> = {
  jump: JUMP_ADVICE,
  speed: JUMP_ADVICE,
  strength:
    'Warm up first. Each load is a total to start from. Add a little only when every rep is clean.',
  recovery: 'Keep it easy. You should finish fresher than you started.',
};

function ExerciseRow({ exercise }: { exercise: Exercise }): ReactNode {
  return (
    <View accessible style={styles.group}>
      <Row gap="md" align="flex-start">
        <View style={styles.exerciseText}>
          <AppText variant="bodyStrong">{exercise.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {`${formatLoadWithUnit(exercise.loadKg)} · ${formatRest(exercise.restS)}`}
          </AppText>
        </View>
        <AppText variant="number">{formatSetsAndReps(exercise)}</AppText>
      </Row>
      {exercise.instructions !== undefined && (
        <AppText variant="secondary">{exercise.instructions}</AppText>
      )}
    </View>
  );
}

export function WorkoutScreen({ workout }: { workout: Workout }): ReactNode {
  const { id, name, exercises, recommendation } = workout;
  const hasDraft = useStoredDrafts().drafts.some(({ workoutId }) => workoutId === id);

  const header = recommendation ? (
    <ScreenHeader
      title={`Day ${recommendation.dayNumber}`}
      trailing={<Badge {...FOCUS_DISPLAY[recommendation.focus]} />}
    />
  ) : (
    <ScreenHeader
      title="Workout"
      trailing={
        <Button
          label="Edit"
          icon={Pencil}
          variant="secondary"
          isCompact
          onPress={() => openWorkoutEditor(id)}
        />
      }
    />
  );
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={hasDraft ? 'Resume workout' : 'Start workout'}
          icon={Play}
          onPress={() => startWorkout(id)}
        />
      }
    >
      <View style={styles.group}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        {recommendation && <AppText color="textSecondary">{recommendation.summary}</AppText>}
      </View>
      <StatTiles
        stats={[
          { label: 'Exercises', value: String(exercises.length) },
          { label: 'Sets', value: String(sum(exercises, ({ sets }) => sets)) },
          { label: 'About', value: `${estimateDurationMin(exercises)} min` },
        ]}
      />
      {recommendation && <Notice message={ADVICE_BY_FOCUS[recommendation.focus]} />}
      <CardList>
        {exercises.map((exercise) => (
          <ExerciseRow key={exercise.order} exercise={exercise} />
        ))}
      </CardList>
      {recommendation && <GuidanceDisclaimer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  exerciseText: { flex: 1 },
});
