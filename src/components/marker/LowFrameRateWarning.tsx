import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { RECOMMENDED_MIN_FPS } from '@/logic/calculation';

/** One line rather than a `Notice`, to leave the height to the video. */
export function LowFrameRateWarning(): ReactNode {
  return (
    <Row gap="xs" justify="center">
      <Icon icon={TriangleAlert} color="accent" size="sm" />
      <AppText variant="caption" color="accent" style={styles.message}>
        {`Precision is lower below ${RECOMMENDED_MIN_FPS} fps`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
