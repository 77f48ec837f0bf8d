import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row, Screen, ScreenHeader, UnsavedChangesGuard } from '@/components/ui';
import { useGoalEditor } from '@/hooks/goals/useGoalEditor';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import type { Goal } from '@/logic/goal';
import type { Metric } from '@/logic/metrics';

import { DeleteGoalButton } from './DeleteGoalButton';
import { GoalFields } from './GoalFields';
import { GoalLimitUpsell } from './GoalLimitUpsell';

interface Props {
  /** Undefined for a new goal. */
  goal?: Goal;
  initialMetric: Metric;
}

export function GoalFormScreen({ goal, initialMetric }: Props): ReactNode {
  const form = useGoalForm({
    metric: initialMetric,
    targetValue: goal?.targetValue.toString() ?? '',
  });
  const editor = useGoalEditor(goal);
  const { applyChange, runningChangeType, failure } = editor;
  const submitForm = form.handleSubmit((target) => applyChange({ type: 'save', target }));

  return (
    <Screen
      header={
        <ScreenHeader
          title={goal ? 'Edit goal' : 'New goal'}
          trailing={goal && <DeleteGoalButton editor={editor} />}
        />
      }
      footer={
        <>
          {failure && failure.changeType !== 'delete' && (
            <Notice severity="error" message={failure.message} />
          )}
          <Row>
            {goal?.status === 'active' && (
              <Button
                label="Archive"
                variant="secondary"
                icon={Archive}
                isLoading={runningChangeType === 'archive'}
                disabled={runningChangeType !== null}
                onPress={() => void applyChange({ type: 'archive', target: form.target ?? goal })}
              />
            )}
            <Button
              label={goal?.status === 'archived' ? 'Reactivate goal' : 'Save goal'}
              isLoading={runningChangeType === 'save'}
              disabled={runningChangeType !== null}
              style={styles.saveButton}
              onPress={() => void submitForm()}
            />
          </Row>
        </>
      }
    >
      {editor.isLimitReached && !editor.isExiting && <GoalLimitUpsell />}
      <GoalFields form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasChanges && !editor.isExiting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
