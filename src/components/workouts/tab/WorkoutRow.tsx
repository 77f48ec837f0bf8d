import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, IconTile, Row, Touchable } from '@/components/ui';
import { openWorkout, startWorkout } from '@/hooks/workouts/workoutNavigation';
import type { Workout } from '@/logic/workout';
import { useStyles } from '@/store/ThemeContext';
import { getTint, MIN_TOUCH_SIZE, spacing, type ThemeColors } from '@/theme';

interface Props {
  workout: Workout;
  subtitle: string;
  tile?: ComponentProps<typeof IconTile>;
}

/** The row opens the workout, and its button starts it. */
export function WorkoutRow({ workout, subtitle, tile }: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row>
      <Touchable
        label={`Open ${workout.name}, ${subtitle}`}
        onPress={() => openWorkout(workout.id)}
        style={styles.summary}
      >
        {tile && <IconTile icon={tile.icon} color={tile.color} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{workout.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={`Start ${workout.name}`}
        icon={Play}
        color="accent"
        onPress={() => startWorkout(workout.id)}
        style={styles.startButton}
      />
    </Row>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    summary: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    text: { flex: 1 },
    startButton: { backgroundColor: getTint(colors.accent) },
  });
