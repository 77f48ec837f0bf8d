import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Card } from '@/components/ui';
import { useServices } from '@/store/ServicesContext';
import { useSession } from '@/store/SessionContext';
import { darkColors } from '@/theme';

/** Renders nothing unless this device recorded the measurement and still has its video frame. */
export function MeasurementStill({ measurementId }: { measurementId: string }): ReactNode {
  const { mediaStore } = useServices();
  const { userId } = useSession();
  const uri = mediaStore.thumbnail(userId, measurementId);
  if (uri === null) return null;
  return (
    <Card accessible role="img" aria-label="Still from your video" style={styles.card}>
      <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 4, minHeight: 180, overflow: 'hidden', backgroundColor: darkColors.surface },
});
