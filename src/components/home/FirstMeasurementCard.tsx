import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JumpSequence } from '@/components/illustration/JumpSequence';
import { AppText, TouchableCard } from '@/components/ui';
import { openCapture } from '@/hooks/navigation';
import { useProfile } from '@/hooks/useProfile';
import { spacing } from '@/theme';

const TITLE = 'Take your first measurement';

export function FirstMeasurementCard(): ReactNode {
  const { sport } = useProfile();
  return (
    <TouchableCard label={TITLE} style={styles.card} onPress={() => openCapture('standing')}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{TITLE}</AppText>
        <AppText variant="secondary" color="textSecondary">
          Film one jump, then mark takeoff and landing.
        </AppText>
      </View>
      <JumpSequence sport={sport} style={styles.drawing} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  drawing: { width: '42%', height: 104 },
});
