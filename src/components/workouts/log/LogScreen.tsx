import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Notice, ProgressBar, Row, Screen, ScreenHeader } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useToday } from '@/hooks/useToday';
import { useDraftEditor } from '@/hooks/workouts/useDraftEditor';
import { formatDayAndMonth } from '@/logic/dateFormat';
import {
  completeAllSets,
  countDoneSets,
  getDraftSets,
  replaceSets,
  type LogDraft,
} from '@/logic/workouts/logDraft';
import { formatSetProgress } from '@/logic/workouts/workoutFormat';
import { useServices } from '@/store/ServicesContext';

import { DiscardLogButton } from './DiscardLogButton';
import { DraftExerciseCard } from './DraftExerciseCard';
import { RestTimer } from './RestTimer';
import { SaveLogButton } from './SaveLogButton';

export function LogScreen({ initialDraft }: { initialDraft: LogDraft }): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const editor = useDraftEditor(initialDraft);
  const { draft, updateDraft } = editor;
  const sets = getDraftSets(draft);
  const doneSetCount = countDoneSets(sets);
  const logDate = draft.lastActivity?.localDate ?? today;

  return (
    <Screen
      header={
        <ScreenHeader
          title={draft.workoutName}
          trailing={
            <AppText variant="secondary" color="textSecondary">
              {formatSetProgress(sets)}
            </AppText>
          }
        />
      }
      footer={
        <>
          {draft.restEndsAt !== null && (
            <RestTimer
              key={draft.restEndsAt}
              endsAt={draft.restEndsAt}
              onChange={(restEndsAt) => updateDraft({ ...draft, restEndsAt })}
            />
          )}
          {editor.hasStorageFailed && <Notice severity="error" message={STORAGE_ERROR_MESSAGE} />}
          <SaveLogButton draft={draft} isSaving={editor.isClosing} onSave={editor.saveLog} />
        </>
      }
    >
      <Row gap="md">
        <View style={styles.progress}>
          <ProgressBar label="Sets done" fraction={doneSetCount / sets.length} />
        </View>
        <Button
          label="Complete all"
          icon={CheckCheck}
          variant="secondary"
          isCompact
          disabled={doneSetCount === sets.length}
          onPress={() => updateDraft(completeAllSets(draft, clock.getNow(), clock.getTimeZone()))}
        />
      </Row>
      {doneSetCount > 0 && logDate < today && (
        <Notice
          message={`This log will be dated ${formatDayAndMonth(logDate, today)}, when you ticked your last set.`}
        />
      )}
      {draft.exercises.map((exercise, exerciseIndex) => (
        <DraftExerciseCard
          key={exerciseIndex}
          exercise={exercise}
          onChangeSets={(changedSets) =>
            updateDraft(
              replaceSets(draft, exerciseIndex, changedSets, clock.getNow(), clock.getTimeZone()),
            )
          }
        />
      ))}
      <DiscardLogButton onDiscard={editor.discardDraft} />
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasStorageFailed && !editor.isClosing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
