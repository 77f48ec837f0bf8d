import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { Button, Card, FieldError } from '@/components/ui';
import { MAX_EXERCISE_COUNT } from '@/logic/workout';
import { NEW_EXERCISE_INPUT } from '@/logic/workouts/workoutForm';

import { ExerciseHeader } from './ExerciseHeader';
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
          <ExerciseHeader
            control={control}
            exerciseIndex={exerciseIndex}
            isLast={exerciseIndex === fields.length - 1}
            onMove={(targetIndex) => move(exerciseIndex, targetIndex)}
            onRemove={() => remove(exerciseIndex)}
          />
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
