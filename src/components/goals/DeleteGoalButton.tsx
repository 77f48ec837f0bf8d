import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, IconButton } from '@/components/ui';
import type { GoalEditor } from '@/hooks/goals/useGoalEditor';

export function DeleteGoalButton({ editor }: { editor: GoalEditor }): ReactNode {
  const { applyChange, runningChangeType, failure, isExiting } = editor;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label="Delete goal"
        icon={Trash}
        color="textSecondary"
        disabled={runningChangeType !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && !isExiting && (
        <ConfirmDialog
          title="Delete this goal?"
          message="Your measurements and records stay as they are."
          confirmLabel="Delete"
          isDestructive
          isLoading={runningChangeType === 'delete'}
          errorMessage={failure?.changeType === 'delete' ? failure.message : undefined}
          onConfirm={() => void applyChange({ type: 'delete' })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
