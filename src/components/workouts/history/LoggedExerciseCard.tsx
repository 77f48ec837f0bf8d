import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Row } from '@/components/ui';
import { formatCount } from '@/logic/valueFormat';
import type { LoggedSet } from '@/logic/workout';
import { formatLoadWithUnit } from '@/logic/workouts/workoutFormat';

function formatSet({ reps, loadKg, done }: LoggedSet): string {
  if (!done) return 'Skipped';
  return loadKg === 0 ? formatCount(reps, 'rep') : `${reps} × ${formatLoadWithUnit(loadKg)}`;
}

export function LoggedExerciseCard({ name, sets }: { name: string; sets: LoggedSet[] }): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {name}
      </AppText>
      {sets.map((set, setIndex) => (
        <Row
          key={setIndex}
          accessible
          aria-label={`${name}, set ${setIndex + 1}: ${formatSet(set)}`}
        >
          <Icon
            icon={set.done ? CircleCheck : CircleDashed}
            color={set.done ? 'success' : 'textSecondary'}
          />
          <AppText variant="secondary" color="textSecondary" style={styles.setLabel}>
            {`Set ${setIndex + 1}`}
          </AppText>
          <AppText
            variant={set.done ? 'number' : 'body'}
            color={set.done ? 'textPrimary' : 'textSecondary'}
          >
            {formatSet(set)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  setLabel: { flex: 1 },
});
