import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, IconButton, Notice, Screen, ScreenHeader, StatTiles } from '@/components/ui';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { navigateBack } from '@/hooks/navigation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useToday } from '@/hooks/useToday';
import { useClosingAction } from '@/hooks/workouts/useClosingAction';
import { formatRelativeDate, formatTimeOfDay } from '@/logic/dateFormat';
import type { WorkoutLog } from '@/logic/workout';
import { countDoneSets } from '@/logic/workouts/logDraft';
import { calculateLogTotals } from '@/logic/workouts/logHistory';
import { formatVolume } from '@/logic/workouts/workoutFormat';

import { LoggedExerciseCard } from './LoggedExerciseCard';

export function SavedLogScreen({ log }: { log: WorkoutLog }): ReactNode {
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const closingAction = useClosingAction(navigateBack);
  const { repCount, volumeKg } = calculateLogTotals(log);

  function deleteLog(): Promise<void> {
    return deleteWithUndo(
      { type: 'saveWorkoutLog', workoutLog: { ...log, deleted: true } },
      'Log deleted',
    );
  }

  const deleteButton = (
    <IconButton
      label="Delete log"
      icon={Trash}
      color="error"
      onPress={() => closingAction.run(deleteLog)}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Log" trailing={deleteButton} />}>
      {closingAction.hasFailed && <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />}
      <View>
        <AppText color="textSecondary">
          {`${formatRelativeDate(log.localDate, today)} · ${formatTimeOfDay(log.performedAt)}`}
        </AppText>
        <AppText role="heading" variant="title">
          {log.workoutName}
        </AppText>
      </View>
      <StatTiles
        stats={[
          { label: 'Sets', value: `${countDoneSets(log.sets)} of ${log.sets.length}` },
          { label: 'Reps', value: String(repCount) },
          ...(volumeKg > 0 ? [{ label: 'Total lifted', value: formatVolume(volumeKg) }] : []),
        ]}
      />
      {log.exerciseNames.map((name, exerciseIndex) => (
        <LoggedExerciseCard
          key={exerciseIndex}
          name={name}
          sets={log.sets.filter((set) => set.exerciseIndex === exerciseIndex)}
        />
      ))}
    </Screen>
  );
}
