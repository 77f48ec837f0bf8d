import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { Button, FormTextField, Notice, Screen, ScreenHeader } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { navigateBack } from '@/hooks/navigation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useClosingAction } from '@/hooks/workouts/useClosingAction';
import { returnToWorkouts } from '@/hooks/workouts/workoutNavigation';
import type { Workout } from '@/logic/workout';
import {
  buildExercises,
  toWorkoutFormInput,
  workoutFormSchema,
  type WorkoutFormOutput,
} from '@/logic/workouts/workoutForm';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';

import { ExerciseList } from './ExerciseList';

/** Edits `workout`, or creates one when it is absent. */
export function WorkoutEditorScreen({ workout }: { workout?: Workout }): ReactNode {
  const { clock } = useServices();
  const { outbox, userId } = useSession();
  const [workoutId] = useState(() => workout?.id ?? createUuid());
  const deleteWithUndo = useDeleteWithUndo();
  const saveAction = useClosingAction(navigateBack);
  const deleteAction = useClosingAction(returnToWorkouts);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toWorkoutFormInput(workout),
    resolver: zodResolver(workoutFormSchema),
  });

  async function saveWorkout({ name, exercises }: WorkoutFormOutput): Promise<void> {
    await outbox.append({
      type: 'saveWorkout',
      workout: {
        id: workoutId,
        userId,
        name,
        source: 'user',
        exercises: buildExercises(exercises, workout?.exercises ?? [], clock.getNow()),
        deleted: false,
      },
    });
  }

  function deleteWorkout(savedWorkout: Workout): Promise<void> {
    return deleteWithUndo(
      { type: 'saveWorkout', workout: { ...savedWorkout, deleted: true } },
      'Workout deleted. Its logs are kept.',
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={workout ? 'Edit workout' : 'New workout'} />}
      footer={
        <>
          {(saveAction.hasFailed || deleteAction.hasFailed) && (
            <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />
          )}
          <Button
            label="Save"
            isLoading={saveAction.isRunning}
            onPress={() => handleSubmit((values) => saveAction.run(() => saveWorkout(values)))()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Workout name"
        placeholder="For example, Leg power"
        returnKeyType="done"
      />
      <ExerciseList control={control} />
      {/* In the header, it would receive the second tap of a double tap on Edit. */}
      {workout && (
        <Button
          label="Delete workout"
          icon={Trash}
          variant="ghost"
          onPress={() => deleteAction.run(() => deleteWorkout(workout))}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={
          formState.isDirty && !saveAction.hasSucceeded && !deleteAction.hasSucceeded
        }
      />
    </Screen>
  );
}
