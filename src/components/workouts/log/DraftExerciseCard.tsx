import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Row } from '@/components/ui';
import { MAX_SET_COUNT } from '@/logic/workout';
import type { DraftExercise, DraftSet } from '@/logic/workouts/logDraft';
import { formatRest, formatSetsAndReps } from '@/logic/workouts/workoutFormat';
import { spacing } from '@/theme';

import { SetRow } from './SetRow';

interface Props {
  exercise: DraftExercise;
  onChangeSets(sets: DraftSet[]): void;
}

export function DraftExerciseCard({ exercise: { target, sets }, onChangeSets }: Props): ReactNode {
  function addSet(): void {
    onChangeSets([...sets, ...sets.slice(-1).map((lastSet) => ({ ...lastSet, done: false }))]);
  }

  return (
    <Card style={styles.card}>
      <Row align="baseline" justify="space-between" style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.name}>
          {target.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {`${formatSetsAndReps(target)} · ${formatRest(target.restS)}`}
        </AppText>
      </Row>
      {target.instructions !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {target.instructions}
        </AppText>
      )}
      {sets.map((set, setIndex) => (
        <SetRow
          key={setIndex}
          exerciseName={target.name}
          setIndex={setIndex}
          set={set}
          onChange={(changedSet) =>
            onChangeSets(sets.map((other) => (other === set ? changedSet : other)))
          }
        />
      ))}
      <Row justify="center" style={styles.actions}>
        <Button
          label="Add set"
          aria-label={`Add set to ${target.name}`}
          icon={Plus}
          variant="ghost"
          isCompact
          disabled={sets.length >= MAX_SET_COUNT}
          onPress={addSet}
          style={styles.action}
        />
        {sets.length > target.sets && (
          <Button
            label="Remove"
            aria-label={`Remove last set of ${target.name}`}
            icon={Minus}
            variant="ghost"
            isCompact
            onPress={() => onChangeSets(sets.slice(0, -1))}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  header: { flexWrap: 'wrap', rowGap: 0 },
  name: { maxWidth: '100%' },
  actions: { marginTop: -spacing.xs },
  action: { flex: 1 },
});
