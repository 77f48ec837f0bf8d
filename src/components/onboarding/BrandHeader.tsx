import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, BrandMark, Row } from '@/components/ui';
import { spacing } from '@/theme';

export function BrandHeader({ trailing }: { trailing?: ReactNode }): ReactNode {
  return (
    <Row style={styles.header}>
      <BrandMark />
      <AppText variant="heading" style={styles.name}>
        Leapmark
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg },
  name: { flex: 1 },
});
