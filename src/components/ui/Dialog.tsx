import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/store/ThemeContext';
import { radius, spacing, type ThemeColors } from '@/theme';

import { AppText } from './AppText';

interface Props {
  title: string;
  message?: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss(): void;
}

/** A modal panel at the bottom of the screen, shown while it is mounted. iOS presents only one at a time. */
export function Dialog({
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close dialog"
          onPress={onDismiss}
          style={styles.dismissArea}
        />
        <View
          style={[
            styles.panel,
            { marginTop: insets.top, marginBottom: insets.bottom + spacing.md },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.scrim },
    dismissArea: { flex: 1, minHeight: spacing.xl, outlineStyle: 'solid', outlineWidth: 0 },
    panel: {
      flexShrink: 1,
      marginHorizontal: spacing.md,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: spacing.lg },
    text: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm },
  });
