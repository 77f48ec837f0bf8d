import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, Row } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { formatClearance } from '@/logic/measure/resultSummary';
import { REFERENCE_HEIGHTS } from '@/logic/referenceHeights';

/** How far `reachCm` is above or below the net or hoop of the athlete's sport. */
export function ReachClearance({ reachCm }: { reachCm: number }): ReactNode {
  const { sport } = useProfile();
  return (
    <Card>
      {REFERENCE_HEIGHTS[sport].map(({ label, heightCm }) => (
        <Row key={label} accessible>
          <AppText variant="secondary" color="textSecondary" style={styles.label}>
            {label} · {heightCm} cm
          </AppText>
          <AppText variant="bodyStrong" color={reachCm >= heightCm ? 'success' : 'textPrimary'}>
            {formatClearance(reachCm, heightCm)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
