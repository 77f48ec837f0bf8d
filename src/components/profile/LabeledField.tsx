import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldError } from '@/components/ui';
import { spacing } from '@/theme';

interface Props {
  label: string;
  errorMessage?: string;
}

/** Gives a control the label and error that a `TextField` has. */
export function LabeledField({
  label,
  errorMessage,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
