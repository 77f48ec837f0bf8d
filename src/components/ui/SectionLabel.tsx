import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
