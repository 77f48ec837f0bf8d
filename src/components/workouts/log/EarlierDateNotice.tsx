import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatDayAndMonth } from '@/logic/dateFormat';
import { countDoneSets, getDraftSets, type LogDraft } from '@/logic/workouts/logDraft';
import { spacing } from '@/theme';

interface Props {
  draft: LogDraft;
  onUseToday(): void;
}

/** Shown for a draft that would be saved under an earlier date than today. */
export function EarlierDateNotice({ draft, onUseToday }: Props): ReactNode {
  const today = useToday();
  const localDate = draft.lastActivity?.localDate ?? today;
  if (localDate >= today || countDoneSets(getDraftSets(draft)) === 0) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="secondary" style={styles.message}>
        {`This log is dated ${formatDayAndMonth(localDate, today)}, when you last ticked a set.`}
      </AppText>
      <Button label="Use today" variant="secondary" isCompact onPress={onUseToday} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  message: { flex: 1 },
});
