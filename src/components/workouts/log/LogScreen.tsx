import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Notice, ProgressBar, Row, Screen, ScreenHeader } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { STORAGE_ERROR_MESSAGE } from '@/constants/errorMessages';
import { useDraftEditor } from '@/hooks/workouts/useDraftEditor';
import {
  completeAllSets,
  countDoneSets,
  getDraftSets,
  recordActivity,
  replaceSets,
  type LogDraft,
} from '@/logic/workouts/logDraft';
import { formatSetProgress } from '@/logic/workouts/workoutFormat';
import { useServices } from '@/store/ServicesContext';
import { useStyles } from '@/store/ThemeContext';
import { radius, type ThemeColors } from '@/theme';

import { DiscardLogButton } from './DiscardLogButton';
import { DraftExerciseCard } from './DraftExerciseCard';
import { EarlierDateNotice } from './EarlierDateNotice';
import { RestTimer } from './RestTimer';
import { SaveLogButton } from './SaveLogButton';

export function LogScreen({ initialDraft }: { initialDraft: LogDraft }): ReactNode {
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const editor = useDraftEditor(initialDraft);
  const { draft, updateDraft } = editor;
  const sets = getDraftSets(draft);
  const doneSetCount = countDoneSets(sets);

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
      <EarlierDateNotice
        draft={draft}
        onUseToday={() => updateDraft(recordActivity(draft, clock.getNow(), clock.getTimeZone()))}
      />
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

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    progress: { flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.border },
  });
