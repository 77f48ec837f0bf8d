import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Row, TextField } from '@/components/ui';
import { useOwnWorkouts } from '@/hooks/workouts/useWorkouts';
import { suggestExerciseNames } from '@/logic/workouts/exerciseNames';
import type { WorkoutFormInput, WorkoutFormOutput } from '@/logic/workouts/workoutForm';
import { spacing } from '@/theme';

export interface ExerciseFieldProps {
  control: Control<WorkoutFormInput, unknown, WorkoutFormOutput>;
  exerciseIndex: number;
}

interface Props extends ExerciseFieldProps {
  isSuggesting: boolean;
  onSuggestingChange(isSuggesting: boolean): void;
}

/** A name field that suggests matching exercises. */
export function ExerciseNameField({
  control,
  exerciseIndex,
  isSuggesting,
  onSuggestingChange,
}: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `exercises.${exerciseIndex}.name` });
  const workouts = useOwnWorkouts();
  const suggestions = isSuggesting ? suggestExerciseNames(value, workouts) : [];

  function selectSuggestion(name: string): void {
    onChange(name);
    onSuggestingChange(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Name"
        aria-label={`Name, exercise ${exerciseIndex + 1}`}
        placeholder="Type or pick an exercise"
        returnKeyType="done"
        value={value}
        errorMessage={fieldState.error?.message}
        onChangeText={(text) => {
          onChange(text);
          onSuggestingChange(true);
        }}
        onFocus={() => onSuggestingChange(true)}
        onBlur={onBlur}
      />
      {suggestions.length > 0 && (
        <Row style={styles.suggestions}>
          {suggestions.map((name) => (
            <Button
              key={name}
              label={name}
              variant="secondary"
              isCompact
              onPress={() => selectSuggestion(name)}
              style={styles.suggestion}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: 'wrap' },
  suggestion: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.sm },
});
