import type { ReactNode } from 'react';

import { Button, Dialog } from '@/components/ui';
import { formatCount } from '@/logic/valueFormat';
import { countDoneSets, type DraftSet } from '@/logic/workouts/logDraft';
import { formatSetProgress } from '@/logic/workouts/workoutFormat';

interface Props {
  sets: DraftSet[];
  onSave(): void;
  onCompleteAndSave(): void;
  onCancel(): void;
}

export function IncompleteLogDialog({
  sets,
  onSave,
  onCompleteAndSave,
  onCancel,
}: Props): ReactNode {
  const doneSetCount = countDoneSets(sets);
  const hasDoneSet = doneSetCount > 0;
  return (
    <Dialog
      title={`${formatCount(sets.length - doneSetCount, 'set isn’t', 'sets aren’t')} ticked`}
      message={
        hasDoneSet
          ? 'A set without a tick is saved as skipped.'
          : 'A log needs at least one finished set.'
      }
      onDismiss={onCancel}
    >
      {hasDoneSet && <Button label={`Save ${formatSetProgress(sets)}`} onPress={onSave} />}
      <Button
        label="Complete all and save"
        variant={hasDoneSet ? 'secondary' : 'primary'}
        onPress={onCompleteAndSave}
      />
      <Button label="Keep training" variant="ghost" onPress={onCancel} />
    </Dialog>
  );
}
