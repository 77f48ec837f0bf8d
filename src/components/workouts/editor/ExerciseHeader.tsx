import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, ConfirmDialog, IconButton, Row } from '@/components/ui';
import { spacing } from '@/theme';

import type { ExerciseFieldProps } from './ExerciseNameField';

interface Props extends ExerciseFieldProps {
  isLast: boolean;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function ExerciseHeader({
  control,
  exerciseIndex,
  isLast,
  onMove,
  onRemove,
}: Props): ReactNode {
  const name = useWatch({ control, name: `exercises.${exerciseIndex}.name` });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <Row gap="xs" style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {`Exercise ${exerciseIndex + 1}`}
      </AppText>
      <IconButton
        label={`Move exercise ${exerciseIndex + 1} up`}
        icon={ArrowUp}
        color="textSecondary"
        disabled={exerciseIndex === 0}
        onPress={() => onMove(exerciseIndex - 1)}
      />
      <IconButton
        label={`Move exercise ${exerciseIndex + 1} down`}
        icon={ArrowDown}
        color="textSecondary"
        disabled={isLast}
        onPress={() => onMove(exerciseIndex + 1)}
      />
      <IconButton
        label={`Remove exercise ${exerciseIndex + 1}`}
        icon={X}
        color="textSecondary"
        onPress={() => (name ? setIsConfirmingRemoval(true) : onRemove())}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove this exercise?"
          message={`${name} will be taken out of this workout.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  title: { flex: 1 },
});
