import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Notice } from '@/components/ui';
import {
  completeAllSets,
  findInvalidSet,
  getDraftSets,
  type LogDraft,
} from '@/logic/workouts/logDraft';
import { useServices } from '@/store/ServicesContext';

import { IncompleteLogDialog } from './IncompleteLogDialog';

interface Props {
  draft: LogDraft;
  isSaving: boolean;
  /** Receives a draft whose sets are valid, with at least one done. */
  onSave(draft: LogDraft): void;
}

export function SaveLogButton({ draft, isSaving, onSave }: Props): ReactNode {
  const { clock } = useServices();
  const [problem, setProblem] = useState<'invalid' | 'incomplete' | null>(null);
  const sets = getDraftSets(draft);
  const invalidSet = problem === 'invalid' ? findInvalidSet(draft) : null;

  function saveDraft(finalDraft: LogDraft): void {
    setProblem(null);
    onSave(finalDraft);
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (findInvalidSet(draft)) setProblem('invalid');
    else if (sets.some(({ done }) => !done)) setProblem('incomplete');
    else saveDraft(draft);
  }

  return (
    <>
      {invalidSet && (
        <Notice
          severity="error"
          message={`Check set ${invalidSet.setIndex + 1} of ${invalidSet.exerciseName}.`}
        />
      )}
      <Button label="Save workout" isLoading={isSaving} onPress={handlePress} />
      {problem === 'incomplete' && (
        <IncompleteLogDialog
          sets={sets}
          onSave={() => saveDraft(draft)}
          onCompleteAndSave={() =>
            saveDraft(completeAllSets(draft, clock.getNow(), clock.getTimeZone()))
          }
          onCancel={() => setProblem(null)}
        />
      )}
    </>
  );
}
