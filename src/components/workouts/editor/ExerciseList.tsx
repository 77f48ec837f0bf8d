import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, FieldError, IconButton, Row } from '@/components/ui';
import { MAX_EXERCISE_COUNT } from '@/logic/workout';
import { NEW_EXERCISE_INPUT } from '@/logic/workouts/workoutForm';
import { spacing } from '@/theme';

import { ExerciseNameField, type ExerciseFieldProps } from './ExerciseNameField';
import { ExerciseNumberFields } from './ExerciseNumberFields';

export function ExerciseList({ control }: Pick<ExerciseFieldProps, 'control'>): ReactNode {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'exercises' });
  const { errors } = useFormState({ control, name: 'exercises' });
  const [suggestingFieldId, setSuggestingFieldId] = useState<string | null>(null);
  const isFull = fields.length >= MAX_EXERCISE_COUNT;

  return (
    <>
      {fields.map(({ id }, exerciseIndex) => (
        <Card key={id}>
          <Row gap="xs" style={styles.cardHeader}>
            <AppText role="heading" variant="heading" style={styles.cardTitle}>
              {`Exercise ${exerciseIndex + 1}`}
            </AppText>
            <IconButton
              label={`Move exercise ${exerciseIndex + 1} up`}
              icon={ArrowUp}
              color="textSecondary"
              disabled={exerciseIndex === 0}
              onPress={() => move(exerciseIndex, exerciseIndex - 1)}
            />
            <IconButton
              label={`Move exercise ${exerciseIndex + 1} down`}
              icon={ArrowDown}
              color="textSecondary"
              disabled={exerciseIndex === fields.length - 1}
              onPress={() => move(exerciseIndex, exerciseIndex + 1)}
            />
            <IconButton
              label={`Remove exercise ${exerciseIndex + 1}`}
              icon={X}
              color="textSecondary"
              onPress={() => remove(exerciseIndex)}
            />
          </Row>
          <ExerciseNameField
            control={control}
            exerciseIndex={exerciseIndex}
            isSuggesting={id === suggestingFieldId}
            onSuggestingChange={(isSuggesting) => setSuggestingFieldId(isSuggesting ? id : null)}
          />
          <ExerciseNumberFields
            control={control}
            exerciseIndex={exerciseIndex}
            onFocus={() => setSuggestingFieldId(null)}
          />
        </Card>
      ))}
      <Button
        label={isFull ? `${MAX_EXERCISE_COUNT} exercises is the limit` : 'Add exercise'}
        icon={Plus}
        variant="secondary"
        disabled={isFull}
        onPress={() => append(NEW_EXERCISE_INPUT, { focusName: `exercises.${fields.length}.name` })}
      />
      <FieldError message={errors.exercises?.root?.message ?? errors.exercises?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  cardHeader: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  cardTitle: { flex: 1 },
});
